import type { Clip } from '@/api/generated/model'
import { cacheClip } from '@/features/clips/clipCache'
import {
  queueImportedClip,
  queueRecordedClip,
  type Recording,
} from '@/features/uploads/clipUploads'
import { updateUpload } from '@/features/uploads/uploadStore'
import type { FileService, LibraryVideo } from '@/services/types'
import { setSubmission, updateDraft } from './draftActions'
import { type DraftClip, getDraft } from './draftStore'
import type { FootageItem } from './utils/footage'
import type { TrimRange } from './utils/trimRange'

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

export function followProduct(items: FootageItem[]): void {
  for (const { selection } of items) {
    updateDraftClip(selection.clipId, { followProduct: true })
  }
}

export function trimDraftClip(
  { selection, trim }: FootageItem,
  { inMs, outMs }: TrimRange
): void {
  updateDraftClip(selection.clipId, {
    inMs,
    outMs: outMs === trim?.durationMs ? null : outMs,
  })
}

/** Reverses a removal. An import whose upload was cancelled is queued again. */
export function restoreDraftClip(
  { selection, upload, label }: FootageItem,
  index: number
): void {
  let { clipId } = selection
  if (upload?.asset) {
    const { productId, asset, durationMs } = upload
    clipId = queueImportedClip(productId, { ...asset, durationMs })
    updateUpload(clipId, { label })
  }
  const clips = [...getDraft().clips]
  clips.splice(index, 0, { ...selection, clipId })
  updateDraft({ clips })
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
