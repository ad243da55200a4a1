import {
  getGetProductQueryKey,
  getListProductsQueryKey,
} from '@/api/generated/endpoints'
import type { Product } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'

export function cacheProduct(product: Product): void {
  queryClient.setQueryData(getGetProductQueryKey(product.id), product)
}

/** Caches `product`, and refetches the queries that its changes affect. */
export function cacheChangedProduct(product: Product): void {
  const previousProduct = queryClient.getQueryData(
    getGetProductQueryKey(product.id)
  )
  cacheProduct(product)
  void queryClient.invalidateQueries({ queryKey: getListProductsQueryKey() })
  if (!previousProduct) {
    return
  }
  if (previousProduct.name !== product.name) {
    void invalidateUrls('/clips', '/projects')
  }
  if (previousProduct.spoken_name !== product.spoken_name) {
    void invalidateUrls('/ads', '/projects')
  }
}
