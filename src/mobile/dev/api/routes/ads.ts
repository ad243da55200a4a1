import type {
  Ad,
  AdExport,
  PatchedAdUpdateRequest,
} from '@/api/generated/model'
import { advanceAd } from '../adProgress'
import { addLedgerEntry, config, findRecord } from '../records'
import { type ApiRequest, HttpError, type Routes } from '../types'

export const adRoutes: Routes = {
  'GET /ads/:id': ({ data, params }): Ad => findRecord(data.ads, params.id),

  'PATCH /ads/:id': ({
    body,
    data,
    params,
  }: ApiRequest<PatchedAdUpdateRequest>): Ad =>
    Object.assign(findRecord(data.ads, params.id), body),

  'POST /ads/:id/approve': ({ data, params }): Ad =>
    Object.assign(findRecord(data.ads, params.id), { script_approved: true }),

  'POST /ads/:id/retry': (request): Ad => {
    const { data, params } = request
    const ad = findRecord(data.ads, params.id)
    const { retry_credits } = findRecord(data.projects, ad.project_id)
    addLedgerEntry(data, {
      delta: -retry_credits,
      reason: 'generate',
      job_kind: 'generate',
      product_name: ad.product_name,
    })
    Object.assign(ad, {
      state: 'queued',
      progress_percent: 0,
      error_code: null,
      refunded_credits: 0,
    })
    advanceAd(ad, request)
    return ad
  },

  'POST /ads/:id/caption': ({ data, params, scheduleStep }): Ad => {
    const ad = findRecord(data.ads, params.id)
    addLedgerEntry(data, {
      delta: -config.prices.caption_credits,
      reason: 'caption',
      job_kind: 'caption',
      product_name: ad.product_name,
    })
    ad.caption_state = 'running'
    scheduleStep(() => {
      ad.caption = `${ad.hook} Meet ${ad.product_name}. Tap to get yours. #smallbusiness`
      ad.caption_state = 'succeeded'
    })
    return ad
  },

  'POST /ads/:id/export': ({ data, params }): AdExport => {
    const ad = findRecord(data.ads, params.id)
    if (!ad.script_approved) {
      throw new HttpError(409, 'script_not_approved')
    }
    if (!ad.video_url || ad.is_render_outdated) {
      throw new HttpError(409, 'render_outdated')
    }
    ad.exported_at = new Date().toISOString()
    return { download_url: ad.video_url }
  },
}
