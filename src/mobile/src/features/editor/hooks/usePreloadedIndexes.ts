import { useEffect, useState } from 'react'

const SETTLE_DELAY_MS = 150

/**
 * Returns the indexes around `index` that should have a player; the first item
 * follows the last, for a replay. They change once `index` has settled, so that
 * fast scrubbing opens no file and a cut shares its frame with no other work.
 */
export function usePreloadedIndexes(
  index: number,
  itemCount: number
): number[] {
  const [settledIndex, setSettledIndex] = useState(index)
  useEffect(() => {
    const timer = setTimeout(() => setSettledIndex(index), SETTLE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [index])
  return [settledIndex - 1, settledIndex, (settledIndex + 1) % itemCount]
}
