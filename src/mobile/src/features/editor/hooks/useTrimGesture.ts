import { useEffect, useState } from 'react'
import {
  type ComposedGesture,
  type PanGesture,
  usePanGesture,
} from 'react-native-gesture-handler'
import { clamp, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Segment } from '@/api/generated/model'
import { getEdgeMs, moveEdge, type RangeLimits } from '../edits/segmentRange'
import { convertFramesToMs, countSegmentFrames } from '../timeline/frames'
import type { ScheduledSegment } from '../timeline/schedule'
import type { TrimEdge } from '../timeline/types'
import { useHapticTrigger } from './useHapticTrigger'
import { getLastPosition, type Playback, type Trim } from './usePlayback'
import type { TimelineViewport } from './useTimelineViewport'

export type TrimOptions = {
  edge: TrimEdge
  index: number
  scheduledSegment: ScheduledSegment
  limits: RangeLimits
  playback: Playback
  viewport: TimelineViewport
  /** The timeline's own gestures, which a touch on a handle must not start. */
  timelineGesture: ComposedGesture
  onTrim: (edge: TrimEdge, sourceMs: number) => void
}

function findReachedLimit(
  trimmedSegment: Segment,
  edge: TrimEdge,
  requestedMs: number
): Trim['limit'] {
  'worklet'
  const excessMs = requestedMs - getEdgeMs(trimmedSegment, edge)
  if (excessMs === 0) {
    return null
  }
  const isExtending = edge === 'start' ? excessMs < 0 : excessMs > 0
  return isExtending ? 'clipBounds' : 'minLength'
}

/** Shows a trim on the UI thread, and calls `onTrim` once, when the drag ends. */
export function useTrimGesture({
  edge,
  index,
  scheduledSegment: { segment, startFrame },
  limits,
  playback: { playhead, trim, pause },
  viewport: { frameWidth, jumpTo },
  timelineGesture,
  onTrim,
}: TrimOptions): PanGesture {
  const triggerHaptic = useHapticTrigger()
  const [finishedTrimCount, setFinishedTrimCount] = useState(0)
  const origin = useSharedValue({ pointerX: 0, playhead: 0 })

  const finishTrim = (trimmedSegment: Segment) => {
    onTrim(edge, getEdgeMs(trimmedSegment, edge))
    setFinishedTrimCount((count) => count + 1)
  }
  // Clearing the trim before the edit has rendered would flash the old range.
  useEffect(() => () => trim.set(null), [trim, finishedTrimCount])

  return usePanGesture({
    minDistance: 0,
    block: timelineGesture,
    onBegin: ({ absoluteX }) => {
      'worklet'
      origin.set({ pointerX: absoluteX, playhead: playhead.get() })
      scheduleOnRN(pause)
    },
    onUpdate: ({ absoluteX }) => {
      'worklet'
      const draggedFrameCount = Math.round(
        (absoluteX - origin.get().pointerX) / frameWidth.get()
      )
      const requestedMs =
        getEdgeMs(segment, edge) +
        convertFramesToMs(draggedFrameCount * segment.speed)
      const trimmedSegment = moveEdge(segment, edge, requestedMs, limits)
      const limit = findReachedLimit(trimmedSegment, edge, requestedMs)
      if (limit && !trim.get()?.limit) {
        scheduleOnRN(triggerHaptic, 'impact')
      }
      trim.set({ index, segment: trimmedSegment, edge, limit })
      if (edge === 'start') {
        // Scrolling by the change in length keeps the start under the finger.
        const addedFrameCount =
          countSegmentFrames(trimmedSegment) - countSegmentFrames(segment)
        playhead.set(origin.get().playhead + addedFrameCount)
      }
    },
    onDeactivate: () => {
      'worklet'
      const trimmedSegment = trim.get()?.segment ?? segment
      const endFrame = startFrame + countSegmentFrames(trimmedSegment)
      const position = clamp(
        playhead.get(),
        startFrame,
        getLastPosition(endFrame)
      )
      jumpTo(position)
      scheduleOnRN(finishTrim, trimmedSegment)
    },
  })
}
