import { sumBy } from 'es-toolkit'
import type { Config } from '@/api/generated/model'
import { type FootageItem, isTalkingClip } from './footage'

/** Only `short` leaves Create enabled. */
export type FootageIssue =
  | { type: 'unusable' }
  | {
      type: 'talkingTooLong'
      durationMs: number
      maxDurationMs: number
      /** The shortest target length with enough room, if there is one. */
      fittingLengthSec: number | undefined
    }
  | { type: 'short'; durationMs: number }

function sumTrimmedDurations(items: FootageItem[]): number {
  return sumBy(items, ({ trim }) => (trim ? trim.outMs - trim.inMs : 0))
}

export function isFootageUsable(items: FootageItem[]): boolean {
  return items.length > 0 && items.every((item) => !item.errorCode)
}

/** Returns the most serious issue of `items` for ads of `targetLengthSec`. */
export function checkFootage(
  items: FootageItem[],
  targetLengthSec: number,
  { limits, target_lengths: lengths }: Config
): FootageIssue | null {
  if (!isFootageUsable(items)) {
    return { type: 'unusable' }
  }

  const talkingMs = sumTrimmedDurations(items.filter(isTalkingClip))
  const target = lengths.find((length) => length.length_sec === targetLengthSec)
  if (target && talkingMs > target.max_talking_duration_ms) {
    return {
      type: 'talkingTooLong',
      durationMs: talkingMs,
      maxDurationMs: target.max_talking_duration_ms,
      fittingLengthSec: lengths.find(
        (length) => talkingMs <= length.max_talking_duration_ms
      )?.length_sec,
    }
  }

  // Below this, even the shortest ad within the length tolerance repeats footage.
  const minDurationMs =
    targetLengthSec * 1000 * (1 - limits.length_tolerance_percent / 100)
  const durationMs = sumTrimmedDurations(items)
  const isShort = items.every((item) => item.trim) && durationMs < minDurationMs
  return isShort ? { type: 'short', durationMs } : null
}
