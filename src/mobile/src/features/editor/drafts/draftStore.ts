import { isPlainObject, keyBy, omit, uniqBy } from 'es-toolkit'
import { z } from 'zod'
import type { Ad, Clip, Config, Take } from '@/api/generated/model'
import { defineAccountStore } from '@/features/auth/accountStore'
import type { Timeline, TimelineContext } from '../timeline/types'

const timelineSchema = z.custom<Timeline>(
  (value) =>
    isPlainObject(value) &&
    Array.isArray(value.segments) &&
    Array.isArray(value.voice_lines)
)

const draftSchema = z.object({
  timeline: timelineSchema,
  status: z.enum(['saved', 'unsent', 'conflict']),
  /** The server's `timeline_version` that `timeline` was edited from. */
  baseVersion: z.number(),
  /** The `timeline_version` of the last render request. */
  renderRequestVersion: z.number(),
  /** A timeline that was sent without a response, so the server may have it. */
  unconfirmedTimeline: timelineSchema.nullable(),
  saveErrorCode: z.string().nullable(),
  /** Takes and clips that undo may need after the ad has stopped listing them. */
  takes: z.array(z.custom<Take>(isPlainObject)),
  clips: z.array(z.custom<Clip>(isPlainObject)),
})

export type TimelineDraft = z.infer<typeof draftSchema>

export const useTimelineDraftStore = defineAccountStore<{
  drafts: Partial<Record<string, TimelineDraft>>
}>({
  name: 'timelineDrafts',
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  initialState: { drafts: {} },
})

export function extractTimeline(ad: Ad): Timeline {
  return {
    segments: ad.segments.map((segment) => omit(segment, ['order'])),
    voice_lines: ad.voice_lines.map((line) => omit(line, ['take', 'state'])),
    subtitle_style: ad.subtitle_style,
    is_voiceover_muted: ad.is_voiceover_muted,
    voice_id: ad.voice_id,
  }
}

/** Combines the server's `ad` with the device's edits, which win until they are saved. */
export function resolveDraft(
  ad: Ad,
  storedDraft: TimelineDraft | undefined
): TimelineDraft {
  const adTakes = ad.voice_lines.flatMap((line) => line.take ?? [])
  // The ad lists every live clip of its own segments, so any other is deleted.
  const storedClips = (storedDraft?.clips ?? []).filter(
    (clip) => !ad.segments.some((segment) => segment.clip_id === clip.id)
  )
  const media = {
    takes: uniqBy([...adTakes, ...(storedDraft?.takes ?? [])], ({ id }) => id),
    clips: uniqBy([...ad.clips, ...storedClips], ({ id }) => id),
  }
  const isSuperseded =
    storedDraft?.status === 'saved' &&
    storedDraft.baseVersion < ad.timeline_version
  if (storedDraft && !isSuperseded) {
    return { ...storedDraft, ...media }
  }
  return {
    ...media,
    timeline: extractTimeline(ad),
    status: 'saved',
    baseVersion: ad.timeline_version,
    renderRequestVersion: ad.timeline_version,
    unconfirmedTimeline: null,
    saveErrorCode: null,
  }
}

export function buildTimelineContext(
  ad: Ad,
  draft: TimelineDraft,
  config: Config
): TimelineContext {
  return {
    clips: keyBy(draft.clips, (clip) => clip.id),
    takes: draft.takes,
    limits: config.limits,
    targetLengthSec: ad.target_length_sec,
  }
}

export function getStoredDraft(adId: string): TimelineDraft | undefined {
  return useTimelineDraftStore.getState().drafts[adId]
}

export function getTimelineDraft(ad: Ad): TimelineDraft {
  return resolveDraft(ad, getStoredDraft(ad.id))
}

export function storeDraft(adId: string, draft: TimelineDraft): void {
  useTimelineDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [adId]: draft },
  }))
}

export function updateStoredDraft(
  adId: string,
  changes: Partial<TimelineDraft>
): void {
  const draft = getStoredDraft(adId)
  if (draft) {
    storeDraft(adId, { ...draft, ...changes })
  }
}

/** Records `serverAd` as the version that the draft was edited from. */
export function rebaseDraft(serverAd: Ad, status: 'saved' | 'unsent'): void {
  updateStoredDraft(serverAd.id, {
    status,
    baseVersion: serverAd.timeline_version,
    unconfirmedTimeline: null,
    saveErrorCode: null,
  })
}

export function removeDrafts(adIds: string[]): void {
  useTimelineDraftStore.setState(({ drafts }) => ({
    drafts: omit(drafts, adIds),
  }))
}

export function listAdIds(status: TimelineDraft['status']): string[] {
  const { drafts } = useTimelineDraftStore.getState()
  return Object.keys(drafts).filter((adId) => drafts[adId]?.status === status)
}
