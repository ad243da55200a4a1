import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { approveAd } from '@/api/generated/endpoints'
import { cacheAd, runAfterSave } from '../drafts/saveDraft'
import type { AdDraft } from './useAdDraft'
import { saveAndRender, useAdRender } from './useAdRender'

/** Saves and approves the script, and renders its edits when that is free. */
export function useApproveScript(
  draft: AdDraft
): UseMutationResult<void, Error, void> {
  const { ad } = draft
  const { hasUnrenderedEdits, canRender, creditAmount } = useAdRender(draft)
  return useMutation({
    mutationFn: async () => {
      await runAfterSave(ad.id, () => approveAd(ad.id).then(cacheAd))
      if (hasUnrenderedEdits && canRender && creditAmount === 0) {
        await saveAndRender(ad)
      }
    },
  })
}
