import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { approveAd } from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { cacheAd, runAfterSave } from '../drafts/saveDraft'
import { type AdRender, saveAndRender } from './useAdRender'
import { useHapticTrigger } from './useHapticTrigger'

/** Saves and approves the script, and renders its edits when that is free. */
export function useApproveScript(
  ad: Ad,
  { hasUnrenderedEdits, canRender, creditAmount }: AdRender
): UseMutationResult<void, Error, void> {
  const triggerHaptic = useHapticTrigger()
  return useMutation({
    mutationFn: async () => {
      await runAfterSave(ad.id, () => approveAd(ad.id).then(cacheAd))
      if (hasUnrenderedEdits && canRender && creditAmount === 0) {
        await saveAndRender(ad)
      }
    },
    onSuccess: () => triggerHaptic('success'),
  })
}
