import { useMemo } from 'react'
import type { Product } from '@/api/generated/model'
import { type ProductEdit, useProductEdits } from '../productEditStore'
import { getProductImage, type ProductImageSource } from '../productImage'
import { getProductValues, type ProductValues } from '../productValues'
import { SAVED_PRODUCTS_FILTER, useProducts } from './useProducts'

export type SavedProduct = {
  id: string
  values: ProductValues
  image: ProductImageSource
  /** Undefined while the product exists only on this device. */
  record: Product | undefined
}

function applyEdits(records: Product[], edits: ProductEdit[]): SavedProduct[] {
  const editedProducts = edits.flatMap((edit): SavedProduct[] => {
    const record = records.find(({ id }) => id === edit.productId)
    const { productId: id, values } = edit
    return values
      ? [{ id, values, record, image: getProductImage(record, edit) }]
      : []
  })
  const otherProducts = records
    .filter((record) => !editedProducts.some(({ id }) => id === record.id))
    .map((record) => ({
      id: record.id,
      values: getProductValues(record),
      image: getProductImage(record, undefined),
      record,
    }))
  return [...editedProducts, ...otherProducts]
}

/** Lists the products that match `filter`, with unsent edits applied. */
export function useSavedProducts(filter = SAVED_PRODUCTS_FILTER) {
  const { search, has_clips: hasClips } = filter
  const query = useProducts(filter)
  const edits = useProductEdits()
  // The server has not filtered the edits, nor the placeholder data while offline.
  const products = useMemo(
    () =>
      applyEdits(query.data ?? [], edits)
        .filter(({ record }) => !hasClips || record !== undefined)
        .filter(({ values }) =>
          values.name.toLowerCase().includes(search.toLowerCase())
        ),
    [edits, hasClips, query.data, search]
  )
  return { products, query }
}
