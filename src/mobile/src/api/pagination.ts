import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { queryClient } from './queryClient'

const MAX_RETAINED_PAGE_COUNT = 4

type Page<Item> = { results: Item[]; next: string | null }

function getNextCursor({ next }: Page<unknown>): string | null {
  return next && new URLSearchParams(next.split('?')[1]).get('cursor')
}

/** Options of an infinite query whose `pageParam` is the list's `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: getNextCursor,
}

export function flattenPages<Item>(
  data: InfiniteData<Page<Item>, unknown>
): Item[] {
  return data.pages.flatMap((page) => page.results)
}

/** A list's `onEndReached`, which FlashList repeats whenever its data changes. */
export function requestNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void query.fetchNextPage()
  }
}

export function truncatePages(
  data: InfiniteData<unknown>
): InfiniteData<unknown> {
  return {
    pages: data.pages.slice(0, MAX_RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
  }
}

/** Drops a list's later pages, because a refetch reloads every cached page. */
export function truncateCachedPages(queryKey: QueryKey): void {
  const state = queryClient.getQueryState<InfiniteData<unknown>>(queryKey)
  if (state?.data && state.data.pages.length > MAX_RETAINED_PAGE_COUNT) {
    queryClient.setQueryData(queryKey, truncatePages(state.data), {
      updatedAt: state.dataUpdatedAt,
    })
  }
}
