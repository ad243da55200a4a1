import type { AxiosRequestConfig } from 'axios'
import { renderAd } from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { useChargingMutation } from '@/api/useChargingMutation'
import { useConfig } from '@/api/useConfig'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { getTimelineDraft, updateStoredDraft } from '../drafts/draftStore'
import { cacheAd, runAfterSave } from '../drafts/saveDraft'
import { countMissingTakes } from '../timeline/takes'
import type { AdDraft } from './useAdDraft'

export type AdRender = {
  /** Whether an edit is in neither the video nor the render that is running. */
  hasUnrenderedEdits: boolean
  creditAmount: number
  /** False while the timeline breaks a rule or a line is being re-voiced. */
  canRender: boolean
  /** Saves the unsent edits, then starts the render. */
  startRender: () => void
  isStarting: boolean
  error: unknown
}

export function saveAndRender(
  ad: Ad,
  options?: AxiosRequestConfig
): Promise<void> {
  return runAfterSave(ad.id, async () => {
    const version = getTimelineDraft(ad).baseVersion
    await cacheAd(await renderAd(ad.id, { timeline_version: version }, options))
    updateStoredDraft(ad.id, { renderRequestVersion: version })
  })
}

export function useAdRender(draft: AdDraft): AdRender {
  const { ad, timeline, takes } = draft
  const { prices } = useConfig()
  const mutation = useChargingMutation(
    (options) => saveAndRender(ad, options),
    () => void invalidateUrls('/credits')
  )

  const isSavedTimelineUnrendered = isAdRunning(ad)
    ? draft.baseVersion !== draft.renderRequestVersion
    : ad.is_render_outdated
  const unpaidLines = timeline.voice_lines.filter(
    ({ id }) => !draft.pendingLineIds.includes(id)
  )
  return {
    hasUnrenderedEdits: draft.status !== 'saved' || isSavedTimelineUnrendered,
    creditAmount:
      countMissingTakes({ ...timeline, voice_lines: unpaidLines }, takes) *
      prices.revoice_credits,
    canRender: draft.issues.length === 0 && draft.pendingLineIds.length === 0,
    startRender: () => mutation.mutate(),
    isStarting: mutation.isPending,
    error: mutation.error,
  }
}
