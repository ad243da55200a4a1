import type { Segment, Take } from '@/api/generated/model'
import { areOverlapping, countSegmentFrames, getEndFrame } from './frames'
import { countLineFrames, findTake } from './takes'
import type { FrameRange, Timeline, TimelineLine } from './types'

export type ScheduledSegment = FrameRange & { segment: Segment }

/** The part of a line that its timing depends on. */
type LineDuration = {
  id: string
  segment_id: string
  frameCount: number
}

export type ScheduledLine = FrameRange & {
  line: TimelineLine & LineDuration & { take: Take | undefined }
}

export type Schedule = {
  segments: ScheduledSegment[]
  /** In speaking order. */
  lines: ScheduledLine[]
  frameCount: number
}

export function scheduleSegments(
  segments: readonly Segment[]
): ScheduledSegment[] {
  'worklet'
  const scheduledSegments: ScheduledSegment[] = []
  for (const segment of segments) {
    const startFrame = getEndFrame(scheduledSegments)
    const endFrame = startFrame + countSegmentFrames(segment)
    scheduledSegments.push({ segment, startFrame, endFrame })
  }
  return scheduledSegments
}

/**
 * A line starts with its segment, or when the previous line ends. A line that
 * would overlap an audible talking segment starts when that segment ends.
 */
export function scheduleLines<Line extends LineDuration>(
  scheduledSegments: readonly ScheduledSegment[],
  lines: readonly Line[]
): (FrameRange & { line: Line })[] {
  'worklet'
  const talkingRanges = scheduledSegments.filter(
    ({ segment }) => segment.is_talking && segment.keep_original_sound
  )
  const scheduledLines: (FrameRange & { line: Line })[] = []
  for (const scheduled of scheduledSegments) {
    const segmentId = scheduled.segment.id
    for (const line of lines.filter((item) => item.segment_id === segmentId)) {
      let startFrame = Math.max(
        scheduled.startFrame,
        getEndFrame(scheduledLines)
      )
      for (const talkingRange of talkingRanges) {
        const endFrame = startFrame + line.frameCount
        if (areOverlapping(talkingRange, { startFrame, endFrame })) {
          startFrame = talkingRange.endFrame
        }
      }
      const endFrame = startFrame + line.frameCount
      scheduledLines.push({ line, startFrame, endFrame })
    }
  }
  return scheduledLines
}

export function buildSchedule(
  timeline: Timeline,
  takes: readonly Take[]
): Schedule {
  const segments = scheduleSegments(timeline.segments)
  const lines = timeline.voice_lines.map((line) => {
    const take = findTake(takes, line.text, timeline.voice_id)
    return { ...line, take, frameCount: countLineFrames(line.text, take) }
  })
  return {
    segments,
    lines: scheduleLines(segments, lines),
    frameCount: getEndFrame(segments),
  }
}

/** Returns the segment that shows at `frame`, or the last one past the end. */
export function findSegmentAt(
  { segments }: Schedule,
  frame: number
): ScheduledSegment {
  return (
    segments.find(({ endFrame }) => frame < endFrame) ??
    segments[segments.length - 1]
  )
}
