import { useQueries } from '@tanstack/react-query'
import { useEffect } from 'react'
import { NETWORK_ERROR_CODE } from '@/api/ApiError'
import { useIsOnline } from '@/api/connectivity'
import { advanceSpeechRequest } from '../drafts/advanceSpeechRequest'
import { listAdIds, useTimelineDraftStore } from '../drafts/draftStore'
import { saveDraft } from '../drafts/saveDraft'
import { useSpeechRequestStore } from '../drafts/speechRequestStore'

const SAVE_DELAY_MS = 400
const SAVE_RETRY_DELAY_MS = 10_000
const JOB_POLL_INTERVAL_MS = 500

/** Sends unsent edits and completes re-voices, whichever screen is open. */
export function DraftSync() {
  const isOnline = useIsOnline()
  const drafts = useTimelineDraftStore((state) => state.drafts)
  const requests = useSpeechRequestStore((state) => state.requests)

  useEffect(() => {
    if (!isOnline) {
      return
    }
    const timers = listAdIds('unsent').map((adId) => {
      const errorCode = drafts[adId]?.saveErrorCode
      const wasRejected = errorCode && errorCode !== NETWORK_ERROR_CODE
      return setTimeout(
        // The draft records a failure, which runs this effect again.
        () => saveDraft(adId).catch(() => undefined),
        wasRejected ? SAVE_RETRY_DELAY_MS : SAVE_DELAY_MS
      )
    })
    return () => timers.forEach((timer) => clearTimeout(timer))
  }, [isOnline, drafts])

  useQueries({
    queries: requests
      .filter(
        ({ adId, errorCode }) =>
          !errorCode && drafts[adId]?.status !== 'conflict'
      )
      .map((request) => ({
        queryKey: ['speechRequest', request],
        queryFn: () => advanceSpeechRequest(request),
        refetchInterval: JOB_POLL_INTERVAL_MS,
        gcTime: 0,
        meta: { isLocal: true },
      })),
  })

  return null
}
