import { useGetProduct } from '@/api/generated/endpoints'
import type { Product } from '@/api/generated/model'
import {
  type ProductEdit,
  useProductEdits,
} from '@/features/products/productEditStore'
import {
  getProductImage,
  type ProductImageSource,
} from '@/features/products/productImage'
import { useDraft } from '../draftStore'

export function useDraftProduct(): {
  productId: string
  /** The product as the server last returned it. */
  record: Product | undefined
  unsentEdit: ProductEdit | undefined
  image: ProductImageSource
} {
  const productId = useDraft((draft) => draft.productId)
  const isSaved = useDraft((draft) => draft.savedValues !== null)
  const unsentEdit = useProductEdits().find(
    (edit) => edit.productId === productId
  )
  const { data: record } = useGetProduct(productId, {
    query: { enabled: isSaved && !unsentEdit },
  })
  const image = getProductImage(record, unsentEdit)
  return { productId, record, unsentEdit, image }
}
