import { useMemo } from 'react'
import { findLastStartIndex } from '../timeline/frames'
import type { Schedule } from '../timeline/schedule'
import type { Playback } from './usePlayback'
import { useWorkletState } from './useWorkletState'

/** Returns the index of the last line that has started at the playhead, or -1. */
export function useLineIndex(
  { playhead }: Playback,
  { lines }: Schedule
): number {
  const startFrames = useMemo(
    () => lines.map(({ startFrame }) => startFrame),
    [lines]
  )
  const index = useWorkletState(() => {
    'worklet'
    return findLastStartIndex(startFrames, playhead.get())
  })
  // The index follows an edit one frame late.
  return Math.min(index, lines.length - 1)
}
