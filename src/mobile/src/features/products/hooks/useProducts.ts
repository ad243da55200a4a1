import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import {
  getListProductsQueryKey,
  listProducts,
} from '@/api/generated/endpoints'
import type { Product } from '@/api/generated/model'
import { cursorPagination, flattenPages } from '@/api/pagination'

export type ProductsFilter = { search: string; has_clips?: true }

export const SAVED_PRODUCTS_FILTER: ProductsFilter = { search: '' }
export const FILMED_PRODUCTS_FILTER: ProductsFilter = {
  search: '',
  has_clips: true,
}

/** Pages through the products that match `filter`, last changed first. */
export function useProducts(
  filter: ProductsFilter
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
