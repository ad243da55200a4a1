import { revertAd } from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { extractTimeline, rebaseDraft } from './draftStore'
import { editDraft } from './editDraft'
import { cacheAd, runExclusively } from './saveDraft'

/** Replaces the draft of `ad` with the timeline of `serverAd`, as one undo step. */
function replaceDraft(ad: Ad, serverAd: Ad): void {
  editDraft(ad, () => extractTimeline(serverAd))
  rebaseDraft(serverAd, 'saved')
}

/** Resolves a conflict by sending this device's timeline over the server's. */
export function keepLocalTimeline(ad: Ad): void {
  rebaseDraft(ad, 'unsent')
}

/** Resolves a conflict in favour of the server. */
export function keepServerTimeline(ad: Ad): void {
  replaceDraft(ad, ad)
}

/** Returns to the timeline of the last rendered video, without sending unsent edits. */
export function discardEdits(ad: Ad): Promise<void> {
  return runExclusively(async () => {
    const revertedAd = await revertAd(ad.id)
    await cacheAd(revertedAd)
    replaceDraft(ad, revertedAd)
  })
}
