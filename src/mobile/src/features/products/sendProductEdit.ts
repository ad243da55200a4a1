import {
  createProduct,
  getGetProductQueryKey,
  getListProductsQueryKey,
} from '@/api/generated/endpoints'
import type { NewProductRequest, Product } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'
import { uploadFile } from '@/features/uploads/uploadFile'
import type { FileService } from '@/services/types'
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

function cacheSavedProduct(product: Product): void {
  const queryKey = getGetProductQueryKey(product.id)
  const previousName = queryClient.getQueryData(queryKey)?.name
  queryClient.setQueryData(queryKey, product)
  void queryClient.invalidateQueries({ queryKey: getListProductsQueryKey() })
  // Clips and projects carry the product's name.
  if (previousName !== undefined && previousName !== product.name) {
    void invalidateUrls('/clips', '/projects')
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
  cacheSavedProduct(product)

  const latestEdit = findProductEdit(productId)
  if (latestEdit?.image === image) {
    setUnsentImage(files, productId, null)
    if (latestEdit.values === values) {
      removeProductEdit(productId)
    }
  }
}
