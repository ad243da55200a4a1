import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

const DEBOUNCE_DELAY_MS = 150

/**
 * Returns the indexes around `index` that should have a player; the first item
 * follows the last, for a replay. `index` is debounced, so that
 * fast scrubbing opens no file and a cut shares its frame with no other work.
 * A covered screen has no players, because a phone has few hardware decoders.
 */
export function usePreloadedIndexes(
  index: number,
  itemCount: number
): number[] {
  const isFocused = useIsFocused()
  const [debouncedIndex, setDebouncedIndex] = useState(index)
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedIndex(index), DEBOUNCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [index])
  return isFocused
    ? [debouncedIndex - 1, debouncedIndex, (debouncedIndex + 1) % itemCount]
    : []
}
