import { useInfiniteQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import {
  getListLedgerEntriesQueryKey,
  listLedgerEntries,
} from '@/api/generated/endpoints'
import {
  cursorPagination,
  flattenPages,
  truncateCachedPages,
} from '@/api/pagination'

export function useLedger() {
  useEffect(() => () => truncateCachedPages(getListLedgerEntriesQueryKey()), [])
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: getListLedgerEntriesQueryKey(),
    queryFn: ({ pageParam }) => listLedgerEntries({ cursor: pageParam }),
    select: flattenPages,
  })
}
