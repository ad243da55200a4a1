import { useInfiniteQuery } from '@tanstack/react-query'
import {
  getListLedgerEntriesQueryKey,
  listLedgerEntries,
} from '@/api/generated/endpoints'
import { cursorPagination, flattenPages } from '@/api/pagination'

export function useLedger() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: getListLedgerEntriesQueryKey(),
    queryFn: ({ pageParam }) => listLedgerEntries({ cursor: pageParam }),
    select: flattenPages,
  })
}
