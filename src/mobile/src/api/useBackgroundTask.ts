import { useEffect, useEffectEvent } from 'react'
import { isRetryableError } from './ApiError'
import { useIsOnline } from './connectivity'
import { getErrorCode } from './errorMessages'

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

type BackgroundTask<Item> = {
  /** The next item of a queue, or undefined when there is no work. */
  item: Item | undefined
  /** A change of the item's key aborts the running attempt. */
  getKey: (item: Item) => string
  /** Is called again for as long as the key stays the same. */
  processItem: (item: Item, signal: AbortSignal) => Promise<void>
  /** Receives a failure that a retry cannot fix, and must dequeue the item. */
  onFailure: (item: Item, errorCode: string) => void
  delayMs?: number
  requiresNetwork?: boolean
}

/** Works through a queue one attempt at a time, with exponential backoff. */
export function useBackgroundTask<Item>({
  item,
  getKey,
  processItem,
  onFailure,
  delayMs = 0,
  requiresNetwork = true,
}: BackgroundTask<Item>): void {
  const isOnline = useIsOnline()
  const isRunnable = item !== undefined && (isOnline || !requiresNetwork)
  const key = isRunnable ? getKey(item) : null

  const runAttempt = useEffectEvent(async (signal: AbortSignal) => {
    if (item === undefined) {
      return
    }
    try {
      await processItem(item, signal)
    } catch (error) {
      if (signal.aborted || isRetryableError(error)) {
        throw error
      }
      onFailure(item, getErrorCode(error))
    }
  })

  useEffect(() => {
    if (key === null) {
      return
    }
    const controller = new AbortController()
    let timer: ReturnType<typeof setTimeout>

    function scheduleAttempt(waitMs: number, retryDelayMs: number): void {
      if (controller.signal.aborted) {
        return
      }
      const nextRetryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)
      timer = setTimeout(() => {
        runAttempt(controller.signal).then(
          () => scheduleAttempt(delayMs, FIRST_RETRY_DELAY_MS),
          () => scheduleAttempt(retryDelayMs, nextRetryDelayMs)
        )
      }, waitMs)
    }

    scheduleAttempt(delayMs, FIRST_RETRY_DELAY_MS)
    return () => {
      controller.abort()
      clearTimeout(timer)
    }
  }, [key, delayMs])
}
