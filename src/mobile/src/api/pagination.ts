import type { InfiniteData } from '@tanstack/react-query'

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
