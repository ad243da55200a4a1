import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import { listClips } from '@/api/generated/endpoints'
import type { Clip } from '@/api/generated/model'
import {
  cursorPagination,
  flattenPages,
  truncateCachedPages,
} from '@/api/pagination'
import { CLIP_PAGES_KEY } from '../clipCache'

const PAGE_SIZE = 60
const INGEST_POLL_INTERVAL_MS = 3000

function getQueryKey(productId: string | undefined) {
  return [...CLIP_PAGES_KEY, { productId }]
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
    refetchInterval: ({ state: { data } }) =>
      data && flattenPages(data).some((clip) => clip.ingest_state === 'pending')
        ? INGEST_POLL_INTERVAL_MS
        : false,
  })
}
