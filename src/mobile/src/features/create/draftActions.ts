import { v4 as createUuid } from 'uuid'
import type { Clip } from '@/api/generated/model'
import { cacheClip } from '@/features/clips/clipCache'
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
  type DraftClip,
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
  discardUnsavedProduct(files)
  updateDraft({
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

export function addDraftClips(clipIds: string[]): void {
  const { clips } = getDraft()
  const newClips = clipIds
    .filter((clipId) => !clips.some((clip) => clip.clipId === clipId))
    .map((clipId) => ({
      clipId,
      inMs: 0,
      outMs: null,
      keepOriginalSound: false,
      isTalking: false,
      followProduct: false,
    }))
  updateDraft({ clips: [...clips, ...newClips] })
}

/** Adds clips that the server has, and caches them for offline use. */
export function addLibraryClips(clips: Clip[]): void {
  clips.forEach(cacheClip)
  addDraftClips(clips.map((clip) => clip.id))
}

export function updateDraftClip(
  clipId: string,
  changes: Partial<DraftClip>
): void {
  updateDraft({
    clips: getDraft().clips.map((clip) =>
      clip.clipId === clipId ? { ...clip, ...changes } : clip
    ),
  })
}

/** Also cancels a waiting Create, which was pressed for other footage. */
export function removeDraftClip(clipId: string): void {
  const { clips, submission } = getDraft()
  const remainingClips = clips.filter((clip) => clip.clipId !== clipId)
  if (remainingClips.length < clips.length && submission.status === 'waiting') {
    setSubmission({ status: 'idle' })
  }
  updateDraft({ clips: remainingClips })
}
