import { isEqual, Mutex, omit } from 'es-toolkit'
import { hasErrorCode } from '@/api/ApiError'
import { getErrorCode } from '@/api/errorMessages'
import {
  getAd,
  getGetAdQueryKey,
  saveTimeline,
} from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'
import type { Timeline } from '../timeline/types'
import {
  extractTimeline,
  getStoredDraft,
  rebaseDraft,
  removeDrafts,
  updateStoredDraft,
} from './draftStore'

export const CONFLICT_ERROR_CODE = 'timeline_conflict'

// Each request carries the version that the previous one returned.
const requestMutex = new Mutex()

export async function cacheAd(ad: Ad): Promise<void> {
  const queryKey = getGetAdQueryKey(ad.id)
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, ad)
  void invalidateUrls(`/projects/${ad.project_id}`)
}

function omitDerivedFields(timeline: Timeline) {
  const lines = timeline.voice_lines.map((line) => omit(line, ['source_field']))
  return { ...timeline, voice_lines: lines }
}

async function sendDraft(adId: string): Promise<void> {
  const draft = getStoredDraft(adId)
  if (!draft || draft.status === 'saved') {
    return
  }
  const { timeline, unconfirmedTimeline } = draft
  let { baseVersion } = draft
  if (unconfirmedTimeline) {
    // A save whose response was lost must not look like another device's edit.
    const serverAd = await getAd(adId)
    if (
      isEqual(
        omitDerivedFields(extractTimeline(serverAd)),
        omitDerivedFields(unconfirmedTimeline)
      )
    ) {
      baseVersion = serverAd.timeline_version
    }
  }
  updateStoredDraft(adId, { baseVersion, unconfirmedTimeline: timeline })

  const ad = await saveTimeline(adId, {
    ...omitDerivedFields(timeline),
    timeline_version: baseVersion,
  })
  await cacheAd(ad)
  const hasNewerEdits = getStoredDraft(adId)?.timeline !== timeline
  rebaseDraft(ad, hasNewerEdits ? 'unsent' : 'saved')
}

async function isAdDeleted(adId: string): Promise<boolean> {
  return getAd(adId).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'not_found')
  )
}

async function recordSaveFailure(adId: string, error: unknown): Promise<void> {
  const errorCode = getErrorCode(error)
  if (errorCode === CONFLICT_ERROR_CODE) {
    await cacheAd(await getAd(adId))
    updateStoredDraft(adId, {
      status: 'conflict',
      unconfirmedTimeline: null,
      saveErrorCode: null,
    })
  } else if (errorCode === 'not_found' && (await isAdDeleted(adId))) {
    removeDrafts([adId])
  } else {
    updateStoredDraft(adId, { saveErrorCode: errorCode })
  }
}

export async function runExclusively<Result>(
  sendRequests: () => Promise<Result>
): Promise<Result> {
  await requestMutex.acquire()
  try {
    return await sendRequests()
  } finally {
    requestMutex.release()
  }
}

/** Sends the ad's unsent edits, then runs `sendRequest` before any later save. */
export function runAfterSave<Result>(
  adId: string,
  sendRequest: () => Promise<Result>
): Promise<Result> {
  return runExclusively(async () => {
    try {
      await sendDraft(adId)
    } catch (error) {
      await recordSaveFailure(adId, error)
      throw error
    }
    return sendRequest()
  })
}

export function saveDraft(adId: string): Promise<void> {
  return runAfterSave(adId, () => Promise.resolve())
}
