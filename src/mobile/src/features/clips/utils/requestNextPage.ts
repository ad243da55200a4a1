import type { UseInfiniteQueryResult } from '@tanstack/react-query'

/** A list's `onEndReached`, which FlashList repeats whenever its data changes. */
export function requestNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void query.fetchNextPage()
  }
}
