import { pick } from 'es-toolkit'
import { useMemo } from 'react'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'
import { FRAME_RATE, getEndFrame } from '../timeline/frames'
import {
  type Schedule,
  scheduleLines,
  scheduleSegments,
} from '../timeline/schedule'
import type { FrameRange } from '../timeline/types'
import type { Playback } from './usePlayback'

/** `skippedFrameCount` is the length of the media before the block's start. */
type BlockLayout = FrameRange & { skippedFrameCount: number }

export type TrackLayout = {
  /** By segment id and by line id. A new block is absent for one frame. */
  blocks: Partial<Record<string, BlockLayout>>
  frameCount: number
  speechEndFrame: number
}

/** Schedules the timeline on the UI thread, with the trim in progress applied. */
export function useTrackLayout(
  { trim }: Playback,
  schedule: Schedule
): DerivedValue<TrackLayout> {
  // Worklets copy what they capture, so the takes are omitted.
  const { segments, lines } = useMemo(
    () => ({
      segments: schedule.segments.map(({ segment }) => segment),
      lines: schedule.lines.map(({ line }) =>
        pick(line, ['id', 'segment_id', 'frameCount'])
      ),
    }),
    [schedule]
  )

  return useDerivedValue(() => {
    const trimmedSegment = trim.get()?.segment
    const scheduledSegments = scheduleSegments(
      segments.map((segment) =>
        segment.id === trimmedSegment?.id ? trimmedSegment : segment
      )
    )
    const scheduledLines = scheduleLines(scheduledSegments, lines)

    const blocks: TrackLayout['blocks'] = {}
    for (const { segment, startFrame, endFrame } of scheduledSegments) {
      const skippedFrameCount =
        (segment.in_ms * FRAME_RATE) / 1000 / segment.speed
      blocks[segment.id] = { startFrame, endFrame, skippedFrameCount }
    }
    for (const { line, startFrame, endFrame } of scheduledLines) {
      blocks[line.id] = { startFrame, endFrame, skippedFrameCount: 0 }
    }
    return {
      blocks,
      frameCount: getEndFrame(scheduledSegments),
      speechEndFrame: getEndFrame(scheduledLines),
    }
  })
}
