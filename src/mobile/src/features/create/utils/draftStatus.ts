import type { Draft, DraftClip } from '../draftStore'

export function isSubmitting({ submission }: Draft): boolean {
  return submission.status === 'waiting' || submission.status === 'sending'
}

function hasProductText({ productValues }: Draft): boolean {
  return Object.values(productValues).flat().some(Boolean)
}

export function hasUnsavedProductText(draft: Draft): boolean {
  return hasProductText(draft) && !draft.savedValues
}

export function isDraftEmpty(draft: Draft): boolean {
  return !hasProductText(draft) && !draft.linkText && draft.clips.length === 0
}

/** Whether replacing the draft would lose more than a saved product. */
export function hasUnsavedWork(draft: Draft): boolean {
  return draft.clips.length > 0 || hasUnsavedProductText(draft)
}

/** Returns the clips that were chosen for another product and are not confirmed. */
export function listUnconfirmedClips({ clips, productId }: Draft): DraftClip[] {
  return clips.filter(
    ({ previousProduct }) => previousProduct && previousProduct.id !== productId
  )
}
