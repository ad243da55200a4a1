import { v4 as createUuid } from 'uuid'
import { z } from 'zod'
import { type Ad, ProductField } from '@/api/generated/model'
import { defineAccountStore } from '@/features/auth/accountStore'
import { writeLine } from '../edits/lineEdits'
import { getTimelineDraft } from './draftStore'
import { editDraft } from './editDraft'

const lineChangeSchema = z.object({
  kind: z.literal('line'),
  line: z.object({ id: z.string(), segment_id: z.string(), text: z.string() }),
  /** Null when the line is new. */
  previousContent: z
    .object({ text: z.string(), source_field: z.enum(ProductField).nullable() })
    .nullable(),
})

const voiceChangeSchema = z.object({
  kind: z.literal('voice'),
  voiceId: z.string(),
  previousVoiceId: z.string(),
})

const speechRequestSchema = z.object({
  /** Also the idempotency key. */
  id: z.string(),
  adId: z.string(),
  change: z.discriminatedUnion('kind', [lineChangeSchema, voiceChangeSchema]),
  jobId: z.string().nullable(),
  /** A failed request stays until the seller has seen it. */
  errorCode: z.string().nullable(),
})

/** A re-voice or a voice change whose takes have not arrived yet. */
export type SpeechRequest = z.infer<typeof speechRequestSchema>
export type SpeechChange = SpeechRequest['change']
type LineChange = z.infer<typeof lineChangeSchema>

export const useSpeechRequestStore = defineAccountStore<{
  requests: SpeechRequest[]
}>({
  name: 'speechRequests',
  schema: z.object({ requests: z.array(speechRequestSchema) }),
  initialState: { requests: [] },
})

function addSpeechRequest(adId: string, change: SpeechChange): void {
  const request = {
    id: createUuid(),
    adId,
    change,
    jobId: null,
    errorCode: null,
  }
  useSpeechRequestStore.setState(({ requests }) => ({
    requests: [...requests, request],
  }))
}

export function updateSpeechRequest(
  requestId: string,
  changes: Partial<SpeechRequest>
): void {
  useSpeechRequestStore.setState(({ requests }) => ({
    requests: requests.map((request) =>
      request.id === requestId ? { ...request, ...changes } : request
    ),
  }))
}

export function removeSpeechRequest(requestId: string): void {
  useSpeechRequestStore.setState(({ requests }) => ({
    requests: requests.filter((request) => request.id !== requestId),
  }))
}

/** Returns what the line said before its edits that are still being spoken. */
function findPreviousContent(
  ad: Ad,
  lineId: string
): LineChange['previousContent'] {
  for (const { change } of useSpeechRequestStore.getState().requests) {
    if (change.kind === 'line' && change.line.id === lineId) {
      return change.previousContent
    }
  }
  const line = getTimelineDraft(ad).timeline.voice_lines.find(
    ({ id }) => id === lineId
  )
  return line ? { text: line.text, source_field: line.source_field } : null
}

/** Writes `line` to the draft at once and has it spoken in the background. */
export function requestRevoice(ad: Ad, line: LineChange['line']): void {
  const previousContent = findPreviousContent(ad, line.id)
  editDraft(ad, (timeline) => writeLine(timeline, line))
  addSpeechRequest(ad.id, { kind: 'line', line, previousContent })
}

export function requestVoiceChange(ad: Ad, voiceId: string): void {
  const previousVoiceId = getTimelineDraft(ad).timeline.voice_id
  editDraft(ad, (timeline) => ({ ...timeline, voice_id: voiceId }))
  addSpeechRequest(ad.id, { kind: 'voice', voiceId, previousVoiceId })
}
