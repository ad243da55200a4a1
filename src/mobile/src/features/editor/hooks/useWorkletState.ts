import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/**
 * Mirrors the result of the worklet `selectValue` in React state. The worklet
 * runs on each frame of a gesture; the component renders when the result changes.
 */
export function useWorkletState<Value extends number | string>(
  selectValue: () => Value
): Value {
  const [value, setValue] = useState(selectValue)
  useAnimatedReaction(selectValue, (currentValue, previousValue) => {
    if (currentValue !== previousValue) {
      scheduleOnRN(setValue, currentValue)
    }
  })
  return value
}
