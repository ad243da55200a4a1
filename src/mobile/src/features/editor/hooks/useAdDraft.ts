import { useMemo } from 'react'
import type { Ad } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import {
  buildTimelineContext,
  type TimelineDraft,
  resolveDraft,
  useTimelineDraftStore,
} from '../drafts/draftStore'
import { editDraft } from '../drafts/editDraft'
import {
  type SpeechRequest,
  useSpeechRequestStore,
} from '../drafts/speechRequestStore'
import { findTimelineIssues, type TimelineIssue } from '../timeline/issues'
import { buildSchedule, type Schedule } from '../timeline/schedule'
import type { TimelineContext, TimelineEdit } from '../timeline/types'

/** An ad with the device's edits applied, and everything derived from them. */
export type AdDraft = TimelineDraft & {
  ad: Ad
  context: TimelineContext
  schedule: Schedule
  issues: TimelineIssue[]
  /** The lines whose new take is being made. */
  pendingLineIds: string[]
  failedSpeechRequest: SpeechRequest | undefined
  isVoiceDeleted: boolean
  applyEdit: (edit: TimelineEdit, mergeKey?: string) => void
}

function isPendingForLine(
  { change, errorCode }: SpeechRequest,
  lineId: string
) {
  return !errorCode && (change.kind === 'voice' || change.line.id === lineId)
}

export function useAdDraft(ad: Ad): AdDraft {
  const config = useConfig()
  const storedDraft = useTimelineDraftStore((state) => state.drafts[ad.id])
  const allRequests = useSpeechRequestStore((state) => state.requests)

  return useMemo(() => {
    const draft = resolveDraft(ad, storedDraft)
    const { timeline } = draft
    const context = buildTimelineContext(ad, draft, config)
    const requests = allRequests.filter(({ adId }) => adId === ad.id)
    return {
      ...draft,
      ad,
      context,
      schedule: buildSchedule(timeline, context.takes),
      issues: findTimelineIssues(timeline, context),
      pendingLineIds: timeline.voice_lines
        .map((line) => line.id)
        .filter((id) =>
          requests.some((request) => isPendingForLine(request, id))
        ),
      failedSpeechRequest: requests.find(({ errorCode }) => errorCode),
      isVoiceDeleted: ad.voice.is_deleted && ad.voice.id === timeline.voice_id,
      applyEdit: (edit, mergeKey) => editDraft(ad, edit, mergeKey),
    }
  }, [ad, storedDraft, allRequests, config])
}
