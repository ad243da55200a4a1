import type { Clip, Config, TargetLength } from '@/api/generated/model'
import type { ClipUpload } from '@/features/uploads/uploadStore'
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

export function sumTrimmedDurations(items: FootageItem[]): number {
  return items.reduce(
    (totalMs, { trim }) => totalMs + (trim ? trim.outMs - trim.inMs : 0),
    0
  )
}

export function listActiveUploads(items: FootageItem[]): ClipUpload[] {
  return items.flatMap(({ upload }) =>
    upload && !upload.errorCode ? [upload] : []
  )
}

/** Whether even the shortest ad within the length tolerance must repeat footage. */
export function isFootageShort(
  items: FootageItem[],
  targetLengthSec: number,
  { limits }: Config
): boolean {
  const minShare = 1 - limits.length_tolerance_percent / 100
  return (
    items.every((item) => item.trim) &&
    sumTrimmedDurations(items) < targetLengthSec * 1000 * minShare
  )
}

/** Returns the lengths with room for the talking clips, which play whole. */
export function listFittingLengths(
  items: FootageItem[],
  { target_lengths }: Config
): TargetLength[] {
  const talkingDurationMs = sumTrimmedDurations(items.filter(isTalkingClip))
  return target_lengths.filter(
    (length) => talkingDurationMs <= length.max_talking_duration_ms
  )
}
