import { notifyManager, QueryClient } from '@tanstack/react-query'
import { isTransientError } from './ApiError'

const MAX_RETRY_COUNT = 3
const STALE_TIME_MS = 10_000

/** The `retry` option of queries, and of mutations that are safe to repeat. */
export function shouldRetryRequest(
  failureCount: number,
  error: unknown
): boolean {
  return failureCount < MAX_RETRY_COUNT && isTransientError(error)
}

// The default scheduler is a timer, which the second tap of a double tap can
// precede. A microtask disables a mutation's button before that tap arrives.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback))

export const queryClient = new QueryClient({
  defaultOptions: {
    // Unused queries stay cached, because they are what the app shows offline.
    queries: {
      gcTime: Infinity,
      staleTime: STALE_TIME_MS,
      retry: shouldRetryRequest,
    },
    // A mutation fails at once when offline: a paused one could charge later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

/** Refetches every generated query whose URL starts with one of `urlPrefixes`. */
export function invalidateUrls(...urlPrefixes: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      queryKey.some(
        (part) =>
          typeof part === 'string' &&
          urlPrefixes.some((prefix) => part.startsWith(prefix))
      ),
  })
}
