import type { Clip, Segment } from '@/api/generated/model'
import type { Timeline, TimelineContext, TrimEdge } from '../timeline/types'
import { getDetectedFocus } from './focusSettings'
import { getRangeLimits, moveEdge, resizeRange } from './segmentRange'

/** The fields that no rule about length depends on. */
export type SegmentSettings = Omit<
  Segment,
  'id' | 'clip_id' | 'in_ms' | 'out_ms' | 'speed'
>

export function mapSegment(
  timeline: Timeline,
  segmentId: string,
  transform: (segment: Segment) => Segment
): Timeline {
  return {
    ...timeline,
    segments: timeline.segments.map((segment) =>
      segment.id === segmentId ? transform(segment) : segment
    ),
  }
}

export function setSegmentSettings(
  timeline: Timeline,
  segmentId: string,
  settings: Partial<SegmentSettings>
): Timeline {
  return mapSegment(timeline, segmentId, (segment) => ({
    ...segment,
    ...settings,
  }))
}

export function trimSegment(
  timeline: Timeline,
  context: TimelineContext,
  segmentId: string,
  edge: TrimEdge,
  sourceMs: number
): Timeline {
  return mapSegment(timeline, segmentId, (segment) =>
    moveEdge(segment, edge, sourceMs, getRangeLimits(segment, context))
  )
}

/** Plays `in_ms` to `out_ms` at `speed`, and more of the clip if that would be too short. */
export function setSegmentSpeed(
  timeline: Timeline,
  context: TimelineContext,
  { id, in_ms, out_ms }: Segment,
  speed: number
): Timeline {
  return mapSegment(timeline, id, (segment) => {
    const changedSegment = { ...segment, in_ms, speed }
    const limits = getRangeLimits(changedSegment, context)
    return limits.minRangeMs > limits.clipDurationMs
      ? segment
      : resizeRange(changedSegment, out_ms - in_ms, context)
  })
}

/** Keeps the segment's length where `clip` is long enough, and its text and motion. */
export function replaceClip(
  timeline: Timeline,
  segmentId: string,
  clip: Clip
): Timeline {
  return mapSegment(timeline, segmentId, (segment) => {
    const rangeMs = Math.min(segment.out_ms - segment.in_ms, clip.duration_ms)
    const inMs = Math.floor((clip.duration_ms - rangeMs) / 2)
    return {
      ...segment,
      ...(segment.focus_x !== null && getDetectedFocus(clip)),
      clip_id: clip.id,
      in_ms: inMs,
      out_ms: inMs + rangeMs,
      keep_original_sound: segment.keep_original_sound && clip.has_audio,
      is_talking: false,
      follow_product: false,
    }
  })
}
