import type { Segment } from '@/api/generated/model'
import { convertFramesToMs } from './frames'
import { buildSchedule } from './schedule'
import type { Timeline, TimelineContext } from './types'

type SegmentIssueCode =
  'clip_missing' | 'segment_outside_clip' | 'segment_too_short'

/** A rule that the timeline breaks. `excessMs` is the distance past the limit. */
export type TimelineIssue =
  | { code: SegmentIssueCode; segmentId: string }
  | { code: 'ad_too_short' | 'ad_too_long'; excessMs: number }
  | { code: 'speech_cut_off'; lineId: string; excessMs: number }

type LengthBounds = { minMs: number; maxMs: number }

export function computeLengthBounds({
  targetLengthSec,
  limits,
}: TimelineContext): LengthBounds {
  const targetMs = targetLengthSec * 1000
  const toleranceMs = (targetMs * limits.length_tolerance_percent) / 100
  return { minMs: targetMs - toleranceMs, maxMs: targetMs + toleranceMs }
}

/** Returns the shortest clip range that a segment may have at `speed`. */
export function computeMinRangeMs(
  speed: number,
  { limits }: TimelineContext
): number {
  return Math.round(limits.segment_min_duration_ms * speed)
}

function findSegmentIssues(
  segment: Segment,
  context: TimelineContext
): TimelineIssue[] {
  const clip = context.clips[segment.clip_id]
  const codes: SegmentIssueCode[] = []
  if (!clip) {
    codes.push('clip_missing')
  } else if (segment.in_ms < 0 || segment.out_ms > clip.duration_ms) {
    codes.push('segment_outside_clip')
  }
  const rangeMs = segment.out_ms - segment.in_ms
  if (rangeMs < computeMinRangeMs(segment.speed, context)) {
    codes.push('segment_too_short')
  }
  return codes.map((code) => ({ code, segmentId: segment.id }))
}

/** Returns every rule for which the server would refuse to render `timeline`. */
export function findTimelineIssues(
  timeline: Timeline,
  context: TimelineContext
): TimelineIssue[] {
  const issues = timeline.segments.flatMap((segment) =>
    findSegmentIssues(segment, context)
  )

  const { lines, frameCount } = buildSchedule(timeline, context.takes)
  const durationMs = convertFramesToMs(frameCount)
  const { minMs, maxMs } = computeLengthBounds(context)
  if (durationMs < minMs) {
    issues.push({ code: 'ad_too_short', excessMs: minMs - durationMs })
  } else if (durationMs > maxMs) {
    issues.push({ code: 'ad_too_long', excessMs: durationMs - maxMs })
  }

  for (const { line, endFrame } of lines) {
    if (!timeline.is_voiceover_muted && endFrame > frameCount) {
      const excessMs = convertFramesToMs(endFrame - frameCount)
      issues.push({ code: 'speech_cut_off', lineId: line.id, excessMs })
    }
  }
  return issues
}
