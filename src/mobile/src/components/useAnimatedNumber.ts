import { useEffect, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

const STEP_INTERVAL_MS = 24

/** Counts towards the integer `target`, halving the distance at each step. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useReducedMotion()
  const [value, setValue] = useState(target)

  useEffect(() => {
    if (value === target) {
      return
    }
    const nextValue = target - Math.trunc((target - value) / 2)
    const timer = setTimeout(() => setValue(nextValue), STEP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [target, value])

  return isMotionReduced ? target : value
}
