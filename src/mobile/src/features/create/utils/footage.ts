import { sumBy } from 'es-toolkit'
import type { Clip } from '@/api/generated/model'
import { OUTPUT_ASPECT_RATIO } from '@/features/editor/timeline/frames'
import type { ClipUpload } from '@/features/uploads/uploadStore'
import { measureUploads } from '@/features/uploads/utils/uploadProgress'
import type { DraftClip } from '../draftStore'
import type { TrimBounds, TrimRange } from './trimRange'

/** A clip of the draft, with all that the device and the server know of it. */
export type FootageItem = {
  selection: DraftClip
  label: string
  /** The label, or a numbered name. */
  name: string
  /** Defined until the server has the clip. */
  upload: ClipUpload | undefined
  clip: Clip | undefined
  /** Null while the clip's duration is unknown. */
  trim: (TrimRange & TrimBounds) | null
  /** Why the clip cannot be used. */
  errorCode: string | null
}

export function keepsOriginalSound({ selection, clip }: FootageItem): boolean {
  return selection.keepOriginalSound && clip?.has_audio !== false
}

export function isTalkingClip(item: FootageItem): boolean {
  return item.selection.isTalking && keepsOriginalSound(item)
}

export function isProductCropped({ selection, clip }: FootageItem): boolean {
  return Boolean(clip?.is_product_cropped) && !selection.followProduct
}

/** Returns the centre of the 9:16 crop, as a fraction of the clip's width. */
export function getCropCenterX({ selection, clip }: FootageItem): number {
  return clip && selection.followProduct ? clip.focus_x : 0.5
}

/** Whether the server is still looking for the product in a clip wider than 9:16. */
export function isCropPending({ clip }: FootageItem): boolean {
  return (
    clip?.ingest_state === 'pending' &&
    clip.width / clip.height > OUTPUT_ASPECT_RATIO
  )
}

export function listUnprocessedClipIds(items: FootageItem[]): string[] {
  return items
    .filter(({ clip }) => clip?.ingest_state !== 'ready')
    .map(({ selection }) => selection.clipId)
}

export function listActiveUploads(items: FootageItem[]): ClipUpload[] {
  return items.flatMap(({ upload }) =>
    upload && !upload.errorCode ? [upload] : []
  )
}

/** Returns the fraction of all the items' bytes that the server has. */
export function computeUploadProgress(items: FootageItem[]): number {
  const { sizeBytes, remainingBytes } = measureUploads(listActiveUploads(items))
  const completedBytes = sumBy(items, ({ clip, upload }) =>
    clip && !upload ? clip.size_bytes : 0
  )
  const totalBytes = sizeBytes + completedBytes
  return totalBytes > 0 ? 1 - remainingBytes / totalBytes : 0
}
