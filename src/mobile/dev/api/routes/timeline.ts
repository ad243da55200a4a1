import { cloneDeep, pick, uniq } from 'es-toolkit'
import { v4 as createUuid } from 'uuid'
import type {
  Ad,
  Job,
  JobKind,
  RenderRequest,
  RevoiceRequest,
  Take,
  TimelineRequest,
} from '@/api/generated/model'
import { findTake } from '@/features/editor/timeline/takes'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { advanceAd } from '../adProgress'
import { addLedgerEntry, config, findRecord } from '../records'
import { buildTake } from '../sampleTake'
import {
  type AccountData,
  type ApiRequest,
  HttpError,
  type Routes,
} from '../types'

const TIMELINE_FIELD_NAMES = [
  'segments',
  'voice_lines',
  'subtitle_style',
  'is_voiceover_muted',
  'voice_id',
  'voice',
  'clips',
] as const

/** From its first edit on, an ad's record holds the timeline of its video. */
type AdRecord = Ad & { renderedTimeline?: Partial<Ad> }

function addJob(data: AccountData, ad: Ad, kind: JobKind, takes: Take[]): Job {
  const job: Job = {
    id: createUuid(),
    ad_id: ad.id,
    kind,
    state: 'succeeded',
    error_code: null,
    credits_charged: 0,
    takes,
  }
  data.jobs.unshift(job)
  return job
}

/** Jobs hold every take of an ad. The first call records the generated ones. */
function listTakes(data: AccountData, ad: Ad): Take[] {
  if (!data.jobs.some((job) => job.ad_id === ad.id)) {
    addJob(
      data,
      ad,
      'generate',
      ad.voice_lines.flatMap((line) => line.take ?? [])
    )
  }
  return data.jobs
    .filter((job) => job.ad_id === ad.id)
    .flatMap((job) => job.takes)
}

function attachTakes(ad: Ad, takes: Take[]): void {
  for (const line of ad.voice_lines) {
    line.take = findTake(takes, line.text, ad.voice_id) ?? null
    line.state = line.take ? 'ready' : 'unvoiced'
  }
}

function checkVersion(ad: Ad, timelineVersion = ad.timeline_version): void {
  if (timelineVersion !== ad.timeline_version) {
    throw new HttpError(409, 'timeline_conflict')
  }
}

/** Charges for the `texts` that have no take, and speaks them one step later. */
function startSpeechJob(
  { data, options, scheduleStep }: ApiRequest<unknown>,
  ad: Ad,
  kind: JobKind,
  texts: string[]
): Job {
  const takes = listTakes(data, ad)
  const newTakes = uniq(texts)
    .filter((text) => !findTake(takes, text, ad.voice_id))
    .map((text) => buildTake(text, ad.voice_id, options.media))
  const creditAmount = newTakes.length * config.prices.revoice_credits
  if (creditAmount > 0) {
    addLedgerEntry(data, {
      delta: -creditAmount,
      reason: 'revoice',
      job_kind: kind,
      item_count: newTakes.length,
      product_name: ad.product_name,
    })
  }
  const job = addJob(data, ad, kind, [])
  scheduleStep(() => {
    Object.assign(job, { state: 'succeeded', takes: newTakes })
    attachTakes(ad, listTakes(data, ad))
  })
  return Object.assign(job, { state: 'running', credits_charged: creditAmount })
}

function listTexts(ad: Ad): string[] {
  return ad.voice_lines.map((line) => line.text)
}

export const timelineRoutes: Routes = {
  'PUT /ads/:id/timeline': ({
    body,
    data,
    params,
  }: ApiRequest<TimelineRequest>): Ad => {
    const ad: AdRecord = findRecord(data.ads, params.id)
    checkVersion(ad, body.timeline_version)
    if (!ad.is_render_outdated) {
      ad.renderedTimeline = cloneDeep(pick(ad, TIMELINE_FIELD_NAMES))
    }
    const takes = listTakes(data, ad)
    const voice = data.voices.find(({ id }) => id === body.voice_id)
    Object.assign(ad, body, {
      timeline_version: ad.timeline_version + 1,
      is_render_outdated: true,
      voice: voice ? { ...voice, is_deleted: false } : ad.voice,
      clips: data.clips.filter((clip) =>
        body.segments.some((segment) => segment.clip_id === clip.id)
      ),
      voice_lines: body.voice_lines.map((line) => ({
        ...line,
        source_field:
          ad.voice_lines.find(({ text }) => text === line.text)?.source_field ??
          null,
      })),
    })
    attachTakes(ad, takes)
    return ad
  },

  'POST /ads/:id/revert': ({ data, params }): Ad => {
    const ad: AdRecord = findRecord(data.ads, params.id)
    if (ad.is_render_outdated) {
      Object.assign(ad, ad.renderedTimeline, {
        timeline_version: ad.timeline_version + 1,
        is_render_outdated: false,
        error_code: null,
      })
    }
    return ad
  },

  'POST /ads/:id/revoice': (request: ApiRequest<RevoiceRequest>): Job => {
    const ad = findRecord(request.data.ads, request.params.id)
    return startSpeechJob(request, ad, 'revoice', [request.body.text])
  },

  'POST /ads/:id/voice': (request): Job => {
    const ad = findRecord(request.data.ads, request.params.id)
    return startSpeechJob(request, ad, 'voice_change', listTexts(ad))
  },

  'GET /jobs/:id': ({ data, params }): Job => findRecord(data.jobs, params.id),

  'POST /ads/:id/render': (request: ApiRequest<RenderRequest>): Ad => {
    const ad = findRecord(request.data.ads, request.params.id)
    checkVersion(ad, request.body.timeline_version)
    startSpeechJob(request, ad, 'render', listTexts(ad))
    const wasRunning = isAdRunning(ad)
    Object.assign(ad, {
      state: 'rendering',
      progress_percent: 0,
      error_code: null,
    })
    if (!wasRunning) {
      advanceAd(ad, request)
    }
    return ad
  },
}
