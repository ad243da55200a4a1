import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useIsOnline } from '@/api/connectivity'
import { shouldRetryRequest } from '@/api/queryClient'
import { sendCaptionDraft, useCaptionDrafts } from '../captionDrafts'

const SEND_DELAY_MS = 800

/** Sends typed captions after a pause in typing, a reconnect or a relaunch. */
export function CaptionSender() {
  const isOnline = useIsOnline()
  const captionsByAdId = useCaptionDrafts((state) => state.captionsByAdId)
  // The scope sends one request at a time, so that an older text never lands last.
  const { mutate: sendDraft } = useMutation({
    mutationFn: sendCaptionDraft,
    retry: shouldRetryRequest,
    scope: { id: 'captions' },
  })

  useEffect(() => {
    if (!isOnline) {
      return
    }
    const timer = setTimeout(
      () => Object.keys(captionsByAdId).forEach((adId) => sendDraft(adId)),
      SEND_DELAY_MS
    )
    return () => clearTimeout(timer)
  }, [captionsByAdId, isOnline, sendDraft])

  return null
}
