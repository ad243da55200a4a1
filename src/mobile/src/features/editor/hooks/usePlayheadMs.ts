import { convertFramesToMs } from '../timeline/frames'
import type { Playback } from './usePlayback'
import { useWorkletState } from './useWorkletState'

const STEP_MS = 100

/** Returns the playhead's time, rounded down to a tenth of a second. */
export function usePlayheadMs({ playhead }: Playback): number {
  return useWorkletState(() => {
    'worklet'
    const positionMs = convertFramesToMs(Math.max(0, playhead.get()))
    return positionMs - (positionMs % STEP_MS)
  })
}
