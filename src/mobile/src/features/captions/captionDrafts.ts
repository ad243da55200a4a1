import { z } from 'zod'
import { ignoreNotFound } from '@/api/ApiError'
import { getGetAdQueryKey, updateAd } from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { queryClient } from '@/api/queryClient'
import { defineAccountStore } from '@/features/auth/accountStore'

/** Typed captions that the server does not have yet. */
export const useCaptionDrafts = defineAccountStore({
  name: 'captionDrafts',
  schema: z.object({ captionsByAdId: z.record(z.string(), z.string()) }),
  initialState: { captionsByAdId: {} as Record<string, string> },
})

export function setCaptionDraft(adId: string, caption: string): void {
  useCaptionDrafts.setState(({ captionsByAdId }) => ({
    captionsByAdId: { ...captionsByAdId, [adId]: caption },
  }))
}

/** Sends the draft of `adId`, if any. Text typed meanwhile stays a draft. */
export async function sendCaptionDraft(adId: string): Promise<void> {
  const caption = useCaptionDrafts.getState().captionsByAdId[adId]
  if (caption === undefined) {
    return
  }
  await updateAd(adId, { caption }).catch(ignoreNotFound)
  await queryClient.cancelQueries({ queryKey: getGetAdQueryKey(adId) })
  queryClient.setQueryData<Ad>(
    getGetAdQueryKey(adId),
    (ad) => ad && { ...ad, caption }
  )
  const { [adId]: latestCaption, ...otherCaptions } =
    useCaptionDrafts.getState().captionsByAdId
  if (latestCaption === caption) {
    useCaptionDrafts.setState({ captionsByAdId: otherCaptions })
  }
}
