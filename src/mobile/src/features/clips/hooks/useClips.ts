import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import { listClips } from '@/api/generated/endpoints'
import type { Clip, PaginatedClipList } from '@/api/generated/model'
import {
  cursorPagination,
  flattenPages,
  truncateCachedPages,
} from '@/api/pagination'
import { queryClient } from '@/api/queryClient'
import { CLIP_PAGES_KEY } from '../clipCache'

const PAGE_SIZE = 60
const INGEST_POLL_INTERVAL_MS = 3000

function getQueryKey(productId: string | undefined) {
  return [...CLIP_PAGES_KEY, { productId }]
}

/** Returns the product's clips from the cached list of all clips, for offline use. */
function findCachedPages(
  productId: string | undefined
): InfiniteData<PaginatedClipList, undefined> | undefined {
  const data = queryClient.getQueryData<InfiniteData<PaginatedClipList>>(
    getQueryKey(undefined)
  )
  const clips = data ? flattenPages(data) : []
  const results = clips.filter((clip) => clip.product_id === productId)
  if (results.length === 0) {
    return undefined
  }
  return { pages: [{ results, next: null }], pageParams: [undefined] }
}

/** Pages through the clips of `productId`, or all clips grouped by product. */
export function useClips(productId?: string): UseInfiniteQueryResult<Clip[]> {
  useEffect(
    () => () => truncateCachedPages(getQueryKey(productId)),
    [productId]
  )
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: getQueryKey(productId),
    queryFn: ({ pageParam }) =>
      listClips({
        product_id: productId,
        page_size: PAGE_SIZE,
        cursor: pageParam,
      }),
    select: flattenPages,
    placeholderData: () => findCachedPages(productId),
    refetchInterval: ({ state: { data } }) =>
      data && flattenPages(data).some((clip) => clip.ingest_state === 'pending')
        ? INGEST_POLL_INTERVAL_MS
        : false,
  })
}
