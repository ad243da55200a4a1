import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import {
  getListProductsQueryKey,
  listProducts,
} from '@/api/generated/endpoints'
import type { ListProductsParams, Product } from '@/api/generated/model'
import { cursorPagination, flattenPages } from '@/api/pagination'

/** Pages through the products that match `filter`, last changed first. */
export function useProducts(
  filter: Pick<ListProductsParams, 'has_clips' | 'search'>
): UseInfiniteQueryResult<Product[]> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: getListProductsQueryKey(filter),
    queryFn: ({ pageParam }) => listProducts({ ...filter, cursor: pageParam }),
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Search results would displace more useful queries from the offline cache.
    meta: { isLocal: Boolean(filter.search) },
  })
}
