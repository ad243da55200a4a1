import { clamp } from 'es-toolkit'
import { useMemo } from 'react'
import { findLastStartIndex } from '../timeline/frames'
import type { Schedule } from '../timeline/schedule'
import type { Playback } from './usePlayback'
import { useWorkletState } from './useWorkletState'

/** Returns the index of the segment that the preview shows and the tools change. */
export function useSegmentIndex(
  { playhead, trim }: Playback,
  { segments }: Schedule
): number {
  const startFrames = useMemo(
    () => segments.map(({ startFrame }) => startFrame),
    [segments]
  )
  const index = useWorkletState(() => {
    'worklet'
    return trim.get()?.index ?? findLastStartIndex(startFrames, playhead.get())
  })
  // The index follows an edit one frame late.
  return clamp(index, 0, segments.length - 1)
}
