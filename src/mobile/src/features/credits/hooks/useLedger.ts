import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import {
  getListLedgerEntriesQueryKey,
  listLedgerEntries,
} from '@/api/generated/endpoints'
import type { LedgerEntry } from '@/api/generated/model'
import {
  cursorPagination,
  flattenPages,
  truncateCachedPages,
} from '@/api/pagination'

export function useLedger(): UseInfiniteQueryResult<LedgerEntry[]> {
  useEffect(() => () => truncateCachedPages(getListLedgerEntriesQueryKey()), [])
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: getListLedgerEntriesQueryKey(),
    queryFn: ({ pageParam }) => listLedgerEntries({ cursor: pageParam }),
    select: flattenPages,
  })
}
