import { v4 as createUuid } from 'uuid'
import {
  type ImageChange,
  queueProductEdit,
  removeProductEdit,
} from '@/features/products/productEditStore'
import { setUnsentImage } from '@/features/products/productImage'
import {
  EMPTY_PRODUCT_VALUES,
  type ProductValues,
} from '@/features/products/productValues'
import type { FileService } from '@/services/types'
import {
  createEmptyDraft,
  type Draft,
  type DraftOptions,
  getDraft,
  type Submission,
  useDraftStore,
} from './draftStore'

export function updateDraft(changes: Partial<Draft>): void {
  useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }))
}

export function updateOptions(changes: Partial<DraftOptions>): void {
  useDraftStore.setState(({ options }) => ({
    options: { ...options, ...changes },
  }))
}

export function setSubmission(submission: Submission): void {
  updateDraft({ submission })
}

export function confirmOwnership(): void {
  useDraftStore.setState({ hasConfirmedOwnership: true })
}

/** Removes the image of a product that never had valid values. */
function discardUnsavedProduct(files: FileService): void {
  const { productId, savedValues } = getDraft()
  if (!savedValues) {
    setUnsentImage(files, productId, null)
    removeProductEdit(productId)
  }
}

/** Empties the draft. Its saved product stays, and its clips keep uploading. */
export function resetDraft(files: FileService): void {
  discardUnsavedProduct(files)
  updateDraft(createEmptyDraft())
}

/** Switches the draft to a saved `product`, or to a new one when that is null. */
export function setDraftProduct(
  files: FileService,
  product: { id: string; values: ProductValues } | null
): void {
  const { productId, savedValues, clips } = getDraft()
  const previousProduct = { id: productId, name: savedValues?.name ?? '' }
  discardUnsavedProduct(files)
  updateDraft({
    clips: clips.map((clip) => ({
      ...clip,
      previousProduct: clip.previousProduct ?? previousProduct,
    })),
    productId: product?.id ?? createUuid(),
    productValues: product?.values ?? EMPTY_PRODUCT_VALUES,
    savedValues: product?.values ?? null,
    linkText: product?.values.source_url ?? '',
    page: null,
  })
}

/** Queues `image`, which is sent once the product has valid values. */
export function setDraftImage(files: FileService, image: ImageChange): void {
  const { productId, savedValues } = getDraft()
  setUnsentImage(files, productId, image)
  queueProductEdit(productId, { values: savedValues })
}
