import type { Product } from '@/api/generated/model'
import type { FileService } from '@/services/types'
import {
  findProductEdit,
  type ImageChange,
  type ProductEdit,
  queueProductEdit,
} from './productEditStore'

export type ProductImageSource = ImageChange | { type: 'uploaded'; url: string }

/** Returns the unsent image of `edit` if it has one, else the image of `product`. */
export function getProductImage(
  product: Product | undefined,
  edit: ProductEdit | undefined
): ProductImageSource {
  if (edit?.image) {
    return edit.image
  }
  if (!product?.image_url) {
    return { type: 'none' }
  }
  const type = product.has_uploaded_image ? 'uploaded' : 'linked'
  return { type, url: product.image_url }
}

/** Replaces the product's unsent image change, and removes that change's file. */
export function setUnsentImage(
  files: FileService,
  productId: string,
  image: ImageChange | null
): void {
  const previousImage = findProductEdit(productId)?.image
  queueProductEdit(productId, { image })
  if (previousImage?.type === 'local') {
    void files.remove(previousImage.file.path)
  }
}
