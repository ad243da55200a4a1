import { v4 as createUuid } from 'uuid'
import type {
  NewVoiceRequest,
  PaginatedVoiceList,
  PronunciationPreview,
  Voice,
  VoiceSampleRequest,
} from '@/api/generated/model'
import { findRecord, getPage } from '../records'
import { type ApiRequest, HttpError, type Routes } from '../types'
import { consumeUpload } from './uploads'

export const voiceRoutes: Routes = {
  'GET /voices': ({ data, query }): PaginatedVoiceList =>
    getPage(data.voices, query),

  'GET /voices/:id': ({ data, params }): Voice =>
    findRecord(data.voices, params.id),

  'POST /voices': ({
    data,
    body,
    scheduleStep,
  }: ApiRequest<NewVoiceRequest>): Voice => {
    if (!body.has_consent) {
      throw new HttpError(400, 'consent_required')
    }
    consumeUpload(data, body.consent_upload_id)
    const voice: Voice = {
      id: body.id ?? createUuid(),
      kind: 'clone',
      name: body.name,
      description: '',
      status: 'processing',
      error_code: null,
      consent_at: null,
      preview_url: null,
    }
    data.voices = [
      ...data.voices.filter(({ status }) => status === 'ready'),
      voice,
    ]
    scheduleStep(() => {
      voice.status = 'recording'
      voice.consent_at = new Date().toISOString()
    })
    return voice
  },

  'POST /voices/:id/sample': ({
    data,
    params,
    body,
    options,
    scheduleStep,
  }: ApiRequest<VoiceSampleRequest>): Voice => {
    const voice = findRecord(data.voices, params.id)
    consumeUpload(data, body.upload_id)
    voice.status = 'processing'
    voice.error_code = null
    scheduleStep(() => {
      voice.status = 'ready'
      voice.preview_url = options.media.takeUrl
    })
    return voice
  },

  'POST /voices/:id/preview': ({ options }): PronunciationPreview => ({
    audio_url: options.media.takeUrl,
  }),

  'DELETE /voices/:id': ({ data, params }): void => {
    const voice = findRecord(data.voices, params.id)
    data.voices = data.voices.filter((other) => other !== voice)
    for (const record of [...data.projects, ...data.ads]) {
      record.voice.is_deleted ||= record.voice.id === voice.id
    }
  },
}
