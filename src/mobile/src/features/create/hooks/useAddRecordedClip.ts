import {
  queueRecordedClip,
  type Recording,
} from '@/features/uploads/clipUploads'
import { useServices } from '@/services/ServicesContext'
import { addDraftClips } from '../draftActions'
import { getDraft } from '../draftStore'
import { useRemainingClipCount } from './useRemainingClipCount'

export function useAddRecordedClip(): {
  /** Moves the file into the upload queue and adds its clip to the draft. */
  addRecordedClip: (recording: Recording) => Promise<void>
  remainingClipCount: number
} {
  const { files } = useServices()
  return {
    addRecordedClip: async (recording) => {
      const { productId } = getDraft()
      addDraftClips([await queueRecordedClip(files, productId, recording)])
    },
    remainingClipCount: useRemainingClipCount(),
  }
}
