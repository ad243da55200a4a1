import {
  convertFramesToMs,
  convertMsToFrames,
  countSegmentFrames,
  getEndFrame,
} from '../timeline/frames'
import { computeLengthBounds } from '../timeline/issues'
import { buildSchedule } from '../timeline/schedule'
import type { Timeline, TimelineContext } from '../timeline/types'
import { mapSegment } from './segmentEdits'
import { resizeRange } from './segmentRange'

const FIT_STEP_FRAME_COUNT = 3

function extendSegment(
  timeline: Timeline,
  context: TimelineContext,
  segmentId: string,
  extraFrameCount: number
): Timeline {
  return mapSegment(timeline, segmentId, (segment) => {
    const frameCount = countSegmentFrames(segment) + extraFrameCount
    const rangeMs = convertFramesToMs(frameCount * segment.speed)
    return resizeRange(segment, rangeMs, context)
  })
}

/**
 * Grows the segments under a line, as far as their clips allow, until its
 * speech ends before the next segment that has a line.
 */
export function fitSegmentsToLine(
  timeline: Timeline,
  context: TimelineContext,
  lineId: string
): Timeline {
  const { segments, voice_lines: lines } = timeline
  const segmentId = lines.find(({ id }) => id === lineId)?.segment_id
  const firstIndex = segments.findIndex(({ id }) => id === segmentId)
  if (firstIndex === -1) {
    return timeline
  }
  const nextLineIndex = segments.findIndex(
    ({ id }, index) =>
      index > firstIndex && lines.some((line) => line.segment_id === id)
  )
  const endIndex = nextLineIndex === -1 ? segments.length : nextLineIndex

  let result = timeline
  for (const segment of segments.slice(firstIndex, endIndex)) {
    const schedule = buildSchedule(result, context.takes)
    const speechEndFrame = getEndFrame(
      schedule.lines.filter(({ line }) => line.segment_id === segmentId)
    )
    const missingFrameCount =
      speechEndFrame - schedule.segments[endIndex - 1].endFrame
    if (missingFrameCount > 0 && !segment.is_talking) {
      result = extendSegment(result, context, segment.id, missingFrameCount)
    }
  }
  return result
}

/**
 * Is 0 when the length and the speech fit. Cut speech counts double, so that a
 * step that rescues speech is taken even when it makes the ad too long.
 */
function computeFitCost(timeline: Timeline, context: TimelineContext): number {
  const { lines, frameCount } = buildSchedule(timeline, context.takes)
  const { minMs, maxMs } = computeLengthBounds(context)
  const speechEndFrame = timeline.is_voiceover_muted ? 0 : getEndFrame(lines)
  return (
    2 * Math.max(0, speechEndFrame - frameCount) +
    Math.max(0, convertMsToFrames(minMs) - frameCount) +
    Math.max(0, frameCount - convertMsToFrames(maxMs))
  )
}

/** Resizes `segmentIds` in turn, a step at a time, while the cost falls. */
function minimizeFitCost(
  timeline: Timeline,
  context: TimelineContext,
  segmentIds: readonly string[]
): Timeline {
  let best = { timeline, cost: computeFitCost(timeline, context) }
  let previousCost = Infinity
  while (best.cost > 0 && best.cost < previousCost) {
    previousCost = best.cost
    for (const segmentId of segmentIds) {
      for (const step of [FIT_STEP_FRAME_COUNT, -FIT_STEP_FRAME_COUNT]) {
        const candidate = extendSegment(best.timeline, context, segmentId, step)
        const cost = computeFitCost(candidate, context)
        if (cost < best.cost) {
          best = { timeline: candidate, cost }
        }
      }
    }
  }
  return best.timeline
}

/**
 * Spreads over the segments the change that brings the length within bounds
 * and fits the speech. Talking segments never change, and the segment
 * `protectedSegmentId` changes only when the others do not suffice.
 */
export function fitLength(
  timeline: Timeline,
  context: TimelineContext,
  protectedSegmentId?: string
): Timeline {
  const segmentIds = timeline.segments
    .filter((segment) => !segment.is_talking)
    .map((segment) => segment.id)
  const otherIds = segmentIds.filter((id) => id !== protectedSegmentId)
  const fittedTimeline = minimizeFitCost(timeline, context, otherIds)
  return minimizeFitCost(fittedTimeline, context, segmentIds)
}
