import { clamp } from 'react-native-reanimated'
import type { Segment } from '@/api/generated/model'
import { computeMinRangeMs } from '../timeline/issues'
import type { TimelineContext, TrimEdge } from '../timeline/types'

export type RangeLimits = { minRangeMs: number; clipDurationMs: number }

export function getRangeLimits(
  segment: Segment,
  context: TimelineContext
): RangeLimits {
  return {
    minRangeMs: computeMinRangeMs(segment.speed, context),
    // A deleted clip is only known to last until `out_ms`.
    clipDurationMs:
      context.clips[segment.clip_id]?.duration_ms ?? segment.out_ms,
  }
}

export function getEdgeMs(segment: Segment, edge: TrimEdge): number {
  'worklet'
  return edge === 'start' ? segment.in_ms : segment.out_ms
}

/** Moves `edge` as near to the clip time `sourceMs` as `limits` allow. */
export function moveEdge(
  segment: Segment,
  edge: TrimEdge,
  sourceMs: number,
  limits: RangeLimits
): Segment {
  'worklet'
  if (edge === 'start') {
    const maxInMs = segment.out_ms - limits.minRangeMs
    return { ...segment, in_ms: clamp(Math.round(sourceMs), 0, maxInMs) }
  }
  const minOutMs = segment.in_ms + limits.minRangeMs
  const outMs = clamp(Math.round(sourceMs), minOutMs, limits.clipDurationMs)
  return { ...segment, out_ms: outMs }
}

/**
 * Makes the clip range last `rangeMs`, within its limits. The end moves first;
 * the start moves only when the clip has no more footage after the end.
 */
export function resizeRange(
  segment: Segment,
  rangeMs: number,
  context: TimelineContext
): Segment {
  const { minRangeMs, clipDurationMs } = getRangeLimits(segment, context)
  const validRangeMs = clamp(Math.round(rangeMs), minRangeMs, clipDurationMs)
  const outMs = Math.min(segment.in_ms + validRangeMs, clipDurationMs)
  return { ...segment, in_ms: outMs - validRangeMs, out_ms: outMs }
}
