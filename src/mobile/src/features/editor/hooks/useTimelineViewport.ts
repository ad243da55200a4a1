import { useCallback, useMemo } from 'react'
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { MOTION_DURATION_MS } from '@/components/theme'
import type { Playback } from './usePlayback'

export type TimelineViewport = {
  width: number
  /** Pixels per frame. */
  frameWidth: SharedValue<number>
  /** The position of frame 0 in the viewport. */
  originX: DerivedValue<number>
  /** A worklet that moves the playhead at once, and animates the tracks to it. */
  jumpTo: (frame: number) => void
}

export function useTimelineViewport(
  { playhead }: Playback,
  frameWidth: SharedValue<number>,
  width: number
): TimelineViewport {
  const scrollOffsetFrameCount = useSharedValue(0)
  const originX = useDerivedValue(
    () =>
      width / 2 -
      (playhead.get() + scrollOffsetFrameCount.get()) * frameWidth.get()
  )

  const jumpTo = useCallback(
    (frame: number) => {
      'worklet'
      scrollOffsetFrameCount.set(
        scrollOffsetFrameCount.get() + playhead.get() - frame
      )
      scrollOffsetFrameCount.set(
        withTiming(0, { duration: MOTION_DURATION_MS })
      )
      playhead.set(frame)
    },
    [playhead, scrollOffsetFrameCount]
  )

  return useMemo(
    () => ({ width, frameWidth, originX, jumpTo }),
    [width, frameWidth, originX, jumpTo]
  )
}
