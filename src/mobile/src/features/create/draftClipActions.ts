import type { Clip } from '@/api/generated/model'
import { cacheClip } from '@/features/clips/clipCache'
import {
  queueImportedClip,
  queueRecordedClip,
  type Recording,
} from '@/features/uploads/clipUploads'
import type { FileService, LibraryVideo } from '@/services/types'
import { setSubmission, updateDraft } from './draftActions'
import { type DraftClip, getDraft } from './draftStore'

function addDraftClips(sources: Pick<DraftClip, 'clipId' | 'assetId'>[]): void {
  const { clips } = getDraft()
  const newClips = sources
    .filter(({ clipId }) => !clips.some((clip) => clip.clipId === clipId))
    .map((source) => ({
      ...source,
      inMs: 0,
      outMs: null,
      keepOriginalSound: false,
      isTalking: false,
      followProduct: false,
    }))
  updateDraft({ clips: [...clips, ...newClips] })
}

/** Adds clips that the server has, and caches them for offline use. */
export function addLibraryClips(clips: Clip[]): void {
  clips.forEach(cacheClip)
  addDraftClips(clips.map((clip) => ({ clipId: clip.id })))
}

export function addImportedClips(videos: LibraryVideo[]): void {
  const { productId } = getDraft()
  for (const video of videos) {
    const clipId = queueImportedClip(productId, video)
    addDraftClips([{ clipId, assetId: video.id }])
  }
}

export async function addRecordedClip(
  files: FileService,
  recording: Recording
): Promise<void> {
  const clipId = await queueRecordedClip(files, getDraft().productId, recording)
  addDraftClips([{ clipId }])
}

export function updateDraftClip(
  clipId: string,
  changes: Partial<DraftClip>
): void {
  updateDraft({
    clips: getDraft().clips.map((clip) =>
      clip.clipId === clipId ? { ...clip, ...changes } : clip
    ),
  })
}

/** Also cancels a waiting Create, which was pressed for other footage. */
export function removeDraftClip(clipId: string): void {
  const { clips, submission } = getDraft()
  const remainingClips = clips.filter((clip) => clip.clipId !== clipId)
  if (remainingClips.length < clips.length && submission.status === 'waiting') {
    setSubmission({ status: 'idle' })
  }
  updateDraft({ clips: remainingClips })
}
