import { keyBy, sumBy } from 'es-toolkit'
import {
  convertFramesToMs,
  convertMsToFrames,
  countSegmentFrames,
  getEndFrame,
} from '../timeline/frames'
import { computeLengthBounds } from '../timeline/issues'
import { buildSchedule } from '../timeline/schedule'
import type { Timeline, TimelineContext } from '../timeline/types'
import { listLineSegments } from './lineEdits'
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
  const lineSegments = listLineSegments(timeline, lineId)
  const lastIndex = timeline.segments.indexOf(
    lineSegments[lineSegments.length - 1]
  )

  let result = timeline
  for (const segment of lineSegments) {
    const schedule = buildSchedule(result, context.takes)
    const speechEndFrame = getEndFrame(
      schedule.lines.filter(
        ({ line }) => line.segment_id === lineSegments[0].id
      )
    )
    const missingFrameCount =
      speechEndFrame - schedule.segments[lastIndex].endFrame
    if (missingFrameCount > 0 && !segment.is_talking) {
      result = extendSegment(result, context, segment.id, missingFrameCount)
    }
  }
  return result
}

/**
 * Is 0 when the length and the speech fit. Cut speech counts double, so that a
 * step that fits the speech is taken even when it makes the ad too long.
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

/** Sums the frames by which the lines start later than their segments. */
function sumLineDelays(timeline: Timeline, context: TimelineContext): number {
  const { lines, segments } = buildSchedule(timeline, context.takes)
  const segmentsById = keyBy(segments, ({ segment }) => segment.id)
  return sumBy(
    lines,
    ({ line, startFrame }) =>
      startFrame - segmentsById[line.segment_id].startFrame
  )
}

/** Resizes `segmentIds` in turn, a step at a time, while the cost falls. */
function minimizeFitCost(
  timeline: Timeline,
  context: TimelineContext,
  segmentIds: readonly string[],
  maxLineDelay = Infinity
): Timeline {
  let best = { timeline, cost: computeFitCost(timeline, context) }
  let previousCost = Infinity
  while (best.cost > 0 && best.cost < previousCost) {
    previousCost = best.cost
    for (const segmentId of segmentIds) {
      for (const step of [FIT_STEP_FRAME_COUNT, -FIT_STEP_FRAME_COUNT]) {
        const candidate = extendSegment(best.timeline, context, segmentId, step)
        const cost = computeFitCost(candidate, context)
        if (
          cost < best.cost &&
          sumLineDelays(candidate, context) <= maxLineDelay
        ) {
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
 * `protectedSegmentId` changes only when the others do not suffice. Lines
 * are delayed further only when nothing else suffices.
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
  const lineDelay = sumLineDelays(timeline, context)
  let result = minimizeFitCost(timeline, context, otherIds, lineDelay)
  result = minimizeFitCost(result, context, segmentIds, lineDelay)
  return minimizeFitCost(result, context, segmentIds)
}
