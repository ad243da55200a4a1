import { createProduct } from '@/api/generated/endpoints'
import type { NewProductRequest } from '@/api/generated/model'
import { uploadFile } from '@/features/uploads/uploadFile'
import type { FileService } from '@/services/types'
import { cacheChangedProduct } from './productCache'
import {
  findProductEdit,
  type ImageChange,
  type ProductEdit,
  removeProductEdit,
} from './productEditStore'
import { setUnsentImage } from './productImage'
import type { ProductValues } from './productValues'

export type SendableEdit = ProductEdit & { values: ProductValues }

async function buildImageFields(
  files: FileService,
  image: ImageChange | null,
  signal: AbortSignal
): Promise<Pick<NewProductRequest, 'image_url' | 'image_upload_id'>> {
  switch (image?.type) {
    case 'none':
      return { image_url: null }
    case 'linked':
      return { image_url: image.url }
    case 'local':
      return {
        image_upload_id: await uploadFile({
          ...image.file,
          files,
          kind: 'product_image',
          signal,
        }),
      }
    default:
      return {}
  }
}

/** Creates or updates the product. Changes made during the request stay queued. */
export async function sendProductEdit(
  files: FileService,
  { productId, values, image }: SendableEdit,
  signal: AbortSignal
): Promise<void> {
  const product = await createProduct(
    {
      ...values,
      ...(await buildImageFields(files, image, signal)),
      id: productId,
      source_url: values.source_url || null,
      price_text: values.price_text || null,
    },
    { signal }
  )
  cacheChangedProduct(product)

  const latestEdit = findProductEdit(productId)
  if (latestEdit?.image === image) {
    setUnsentImage(files, productId, null)
    if (latestEdit.values === values) {
      removeProductEdit(productId)
    }
  }
}
