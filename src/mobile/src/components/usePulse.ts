import { useEffect, useRef } from 'react'
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated'

const RISE_DURATION_MS = 80
const FALL_DURATION_MS = 170

/** Returns a value that goes from 0 to 1 and back each time `count` changes. */
export function usePulse(count: number): SharedValue<number> {
  const pulse = useSharedValue(0)
  const previousCount = useRef(count)

  useEffect(() => {
    if (count === previousCount.current) {
      return
    }
    previousCount.current = count
    pulse.set(
      withSequence(
        withTiming(1, { duration: RISE_DURATION_MS }),
        withTiming(0, { duration: FALL_DURATION_MS })
      )
    )
  }, [count, pulse])

  return pulse
}
