import { ApiError, isRetryableError } from '@/api/ApiError'
import {
  changeAdVoice,
  getAd,
  getJob,
  revoiceLine,
} from '@/api/generated/endpoints'
import type { Job } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'
import { buildIdempotentOptions } from '@/api/sendRequest'
import { configQueryOptions } from '@/api/useConfig'
import { fitSegmentsToLine } from '../edits/fitEdits'
import { removeLine, setLineContent } from '../edits/lineEdits'
import { updateLineOverlays } from '../edits/overlayEdits'
import type { Timeline, TimelineContext } from '../timeline/types'
import {
  buildTimelineContext,
  getTimelineDraft,
  getStoredDraft,
} from './draftStore'
import { addDraftMedia, amendPendingEdit } from './editDraft'
import { CONFLICT_ERROR_CODE, runAfterSave } from './saveDraft'
import {
  removeSpeechRequest,
  type SpeechChange,
  type SpeechRequest,
  updateSpeechRequest,
} from './speechRequestStore'

/** Is false after a later edit or an undo has replaced `change`. */
function isChangeCurrent(timeline: Timeline, change: SpeechChange): boolean {
  if (change.kind === 'voice') {
    return timeline.voice_id === change.voiceId
  }
  return timeline.voice_lines.some(
    ({ id, text }) => id === change.line.id && text === change.line.text
  )
}

function revertChange(timeline: Timeline, change: SpeechChange): Timeline {
  if (change.kind === 'voice') {
    return { ...timeline, voice_id: change.previousVoiceId }
  }
  return change.previousContent
    ? setLineContent(timeline, change.line.id, change.previousContent)
    : removeLine(timeline, change.line.id)
}

/** Adapts the segments to the new takes, and the overlays to the new words. */
function completeChange(
  timeline: Timeline,
  context: TimelineContext,
  change: SpeechChange
): Timeline {
  if (change.kind === 'voice') {
    return timeline.voice_lines.reduce(
      (result, line) => fitSegmentsToLine(result, context, line.id),
      timeline
    )
  }
  const { line, previousContent } = change
  const fittedTimeline = fitSegmentsToLine(timeline, context, line.id)
  return updateLineOverlays(fittedTimeline, line, previousContent?.text ?? '')
}

/** Returns null, without a charge, when the change has been replaced meanwhile. */
function startJob({ id, adId, change }: SpeechRequest): Promise<Job | null> {
  return runAfterSave(adId, async () => {
    const draft = getStoredDraft(adId)
    if (draft && !isChangeCurrent(draft.timeline, change)) {
      return null
    }
    const options = buildIdempotentOptions(id)
    if (change.kind === 'voice') {
      return changeAdVoice(adId, { voice_id: change.voiceId }, options)
    }
    const body = { voice_line_id: change.line.id, text: change.line.text }
    return revoiceLine(adId, body, options)
  })
}

async function finishRequest(
  { id, adId, change }: SpeechRequest,
  result: Pick<Job, 'takes' | 'error_code'>
): Promise<void> {
  const config = await queryClient.ensureQueryData(configQueryOptions)
  const ad = await getAd(adId)
  addDraftMedia(ad, { takes: result.takes })
  const draft = getTimelineDraft(ad)
  const context = buildTimelineContext(ad, draft, config)

  amendPendingEdit(
    ad,
    (timeline) => isChangeCurrent(timeline, change),
    (timeline) =>
      result.error_code
        ? revertChange(timeline, change)
        : completeChange(timeline, context, change)
  )
  if (result.error_code && isChangeCurrent(draft.timeline, change)) {
    updateSpeechRequest(id, { errorCode: result.error_code })
  } else {
    removeSpeechRequest(id)
  }
  void invalidateUrls('/account', '/credits', `/ads/${adId}`)
}

/** Starts or polls the job of `request`. Rejects when a later call may succeed. */
export async function advanceSpeechRequest(
  request: SpeechRequest
): Promise<Job | null> {
  try {
    const job = await (request.jobId
      ? getJob(request.jobId)
      : startJob(request))
    if (!job) {
      removeSpeechRequest(request.id)
    } else if (job.state === 'succeeded' || job.state === 'failed') {
      await finishRequest(request, job)
    } else if (!request.jobId) {
      updateSpeechRequest(request.id, { jobId: job.id })
    }
    return job
  } catch (error) {
    const isPermanentError =
      error instanceof ApiError &&
      !isRetryableError(error) &&
      error.code !== CONFLICT_ERROR_CODE
    if (!isPermanentError) {
      throw error
    }
    if (error.code === 'not_found') {
      removeSpeechRequest(request.id)
    } else {
      await finishRequest(request, { takes: [], error_code: error.code })
    }
    return null
  }
}
