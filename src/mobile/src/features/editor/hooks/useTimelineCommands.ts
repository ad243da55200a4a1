import { clamp } from 'es-toolkit'
import { useMemo } from 'react'
import { scheduleOnUI } from 'react-native-worklets'
import { moveSegment } from '../edits/sequenceEdits'
import { findRangeIndex } from '../timeline/frames'
import { scheduleSegments } from '../timeline/schedule'
import type { FrameRange } from '../timeline/types'
import type { AdDraft } from './useAdDraft'
import type { SetEditorMode } from './useEditorMode'
import type { Playback } from './usePlayback'
import type { TimelineViewport } from './useTimelineViewport'

// A range of up to twice this length is centred, so that both handles show.
const MAX_REVEAL_INSET_FRAME_COUNT = 60

/** What a gesture on the timeline, or its accessibility action, does. */
export type TimelineCommands = {
  selectSegment: (index: number) => void
  moveSegment: (fromIndex: number, toIndex: number) => void
  editOverlay: (segmentIndex: number) => void
  /** Moves the playhead to the line, or edits the line when it is there already. */
  selectLine: (index: number) => void
}

export function useTimelineCommands(
  { schedule, timeline, applyEdit }: AdDraft,
  { playhead }: Playback,
  { jumpTo }: TimelineViewport,
  setMode: SetEditorMode
): TimelineCommands {
  return useMemo(() => {
    function revealRange({ startFrame, endFrame }: FrameRange): void {
      const frame = playhead.get()
      const inset = Math.min(
        MAX_REVEAL_INSET_FRAME_COUNT,
        (endFrame - startFrame) / 2
      )
      if (frame < startFrame || frame >= endFrame) {
        scheduleOnUI(jumpTo, clamp(frame, startFrame + inset, endFrame - inset))
      }
    }

    return {
      selectSegment: (index) => {
        revealRange(schedule.segments[index])
        setMode({ isSegmentSelected: true })
      },
      moveSegment: (fromIndex, toIndex) => {
        const movedTimeline = moveSegment(timeline, fromIndex, toIndex)
        const segments = scheduleSegments(movedTimeline.segments)
        applyEdit(() => movedTimeline)
        revealRange(segments[clamp(toIndex, 0, segments.length - 1)])
        setMode({ isSegmentSelected: true })
      },
      editOverlay: (segmentIndex) =>
        setMode({
          tool: { name: 'text', segmentId: timeline.segments[segmentIndex].id },
        }),
      selectLine: (index) => {
        const scheduledLine = schedule.lines[index]
        if (findRangeIndex(schedule.lines, playhead.get()) === index) {
          setMode({ tool: { name: 'line', target: scheduledLine.line } })
        } else {
          revealRange(scheduledLine)
        }
      },
    }
  }, [schedule, timeline, applyEdit, playhead, jumpTo, setMode])
}
