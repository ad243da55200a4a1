import {
  queueRecordedClip,
  type Recording,
} from '@/features/uploads/clipUploads'
import { useServices } from '@/services/ServicesContext'
import { addDraftClips } from '../draftActions'
import { getDraft } from '../draftStore'
import { useRemainingClipCount } from './useRemainingClipCount'

export function useAddRecordedClip(): {
  /** Queues the file's upload, adds its clip to the draft and returns its id. */
  addRecordedClip: (recording: Recording) => Promise<string>
  remainingClipCount: number
} {
  const { files } = useServices()
  return {
    addRecordedClip: async (recording) => {
      const { productId } = getDraft()
      const clipId = await queueRecordedClip(files, productId, recording)
      addDraftClips([clipId])
      return clipId
    },
    remainingClipCount: useRemainingClipCount(),
  }
}
