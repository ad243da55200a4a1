import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

const SCREEN_TRANSITION_MS = 350

/** Defers a change of `balance` until its screen is in view, where it can be animated. */
export function useDeferredBalance(balance: number): number {
  const [deferredBalance, setDeferredBalance] = useState(balance)

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => setDeferredBalance(balance),
        SCREEN_TRANSITION_MS
      )
      return () => clearTimeout(timer)
    }, [balance])
  )

  return deferredBalance
}
