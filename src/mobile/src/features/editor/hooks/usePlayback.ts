import { useCallback, useEffect, useMemo, useState } from 'react'
import {
  clamp,
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import type { Segment } from '@/api/generated/model'
import { FRAME_RATE } from '../timeline/frames'
import type { FrameRange, TrimEdge } from '../timeline/types'
import { useOnLeave } from './useOnLeave'

/** A trim in progress: `segment` is the segment at `index` with its new range. */
export type Trim = {
  index: number
  segment: Segment
  edge: TrimEdge
  /** The rule that stops the edge from following the finger. */
  limit: 'clipBounds' | 'minLength' | null
}

export type Playback = {
  /** In fractional frames. */
  playhead: SharedValue<number>
  /** While it is set, the preview shows the dragged edge instead of the playhead. */
  trim: SharedValue<Trim | null>
  isPlaying: boolean
  play: () => void
  pause: () => void
  seek: (frame: number) => void
}

/** Returns the last playhead position before the exclusive `endFrame`. */
export function getLastPosition(endFrame: number): number {
  'worklet'
  return endFrame - 0.01
}

/** Runs the playhead on the UI thread, and keeps it inside the given range. */
export function usePlayback({ startFrame, endFrame }: FrameRange): Playback {
  const playhead = useSharedValue(0)
  const trim = useSharedValue<Trim | null>(null)
  const [isPlaying, setIsPlaying] = useState(false)
  const lastPosition = getLastPosition(endFrame)

  const pause = useCallback(() => setIsPlaying(false), [])
  const play = useCallback(() => {
    scheduleOnUI(() => {
      'worklet'
      // Setting the value also stops a fling.
      playhead.set(playhead.get() > endFrame - 1 ? startFrame : playhead.get())
    })
    setIsPlaying(true)
  }, [playhead, startFrame, endFrame])
  const seek = useCallback(
    (frame: number) => playhead.set(clamp(frame, startFrame, lastPosition)),
    [playhead, startFrame, lastPosition]
  )
  useOnLeave(pause)

  const advancePlayhead = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet'
      const position =
        playhead.get() + ((timeSincePreviousFrame ?? 0) * FRAME_RATE) / 1000
      playhead.set(Math.min(position, lastPosition))
      if (position >= lastPosition) {
        scheduleOnRN(pause)
      }
    },
    [playhead, lastPosition, pause]
  )
  const frameCallback = useFrameCallback(advancePlayhead, false)
  useEffect(
    () => frameCallback.setActive(isPlaying),
    [frameCallback, isPlaying]
  )

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet'
      const position = clamp(playhead.get(), startFrame, lastPosition)
      if (position !== playhead.get()) {
        playhead.set(position)
      }
    })
  }, [playhead, startFrame, lastPosition])

  return useMemo(
    () => ({ playhead, trim, isPlaying, play, pause, seek }),
    [playhead, trim, isPlaying, play, pause, seek]
  )
}
