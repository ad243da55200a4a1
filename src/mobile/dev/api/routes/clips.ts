import { v4 as createUuid } from 'uuid'
import type {
  Clip,
  ClipUsage,
  NewClipRequest,
  PaginatedClipList,
  PatchedClipUpdateRequest,
} from '@/api/generated/model'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { findRecord, getPage } from '../records'
import {
  type AccountData,
  type ApiRequest,
  HttpError,
  type Routes,
  type SampleMedia,
} from '../types'
import { consumeUpload } from './uploads'

const FILMSTRIP_FRAME_COUNT = 10

/** Adds a clip that shows the next sample video. Uploaded bytes are not kept. */
export function insertClip(
  data: AccountData,
  media: SampleMedia,
  values: Partial<Clip> & Pick<Clip, 'product_id'>
): Clip {
  const product = findRecord(data.products, values.product_id)
  const sample = media.clips[data.clips.length % media.clips.length]
  const clip: Clip = {
    id: createUuid(),
    product_name: product.name,
    label: '',
    source: 'imported',
    duration_ms: sample.durationMs,
    width: 1080,
    height: 1920,
    has_audio: true,
    size_bytes: 1_000_000,
    ingest_state: 'ready',
    thumbnail_url: sample.posterUrl,
    filmstrip_url: sample.filmstripUrl ?? sample.posterUrl,
    filmstrip_frame_count: sample.filmstripUrl ? FILMSTRIP_FRAME_COUNT : 1,
    preview_url: sample.videoUrl,
    original_url: sample.videoUrl,
    focus_x: 0.5,
    focus_y: 0.5,
    focus_confidence: 1,
    is_product_cropped: false,
    created_at: new Date().toISOString(),
    ...values,
  }
  data.clips.unshift(clip)
  product.clip_count += 1
  data.account.clip_count += 1
  return clip
}

function getClipUsage(data: AccountData, clipId: string): ClipUsage {
  const ads = data.ads.filter((ad) =>
    findRecord(data.projects, ad.project_id).clips.some(
      (clip) => clip.clip_id === clipId
    )
  )
  const unfinishedAds = ads.filter(isAdRunning)
  return {
    unfinished_ad_count: unfinishedAds.length,
    unfinished_project_id: unfinishedAds.at(0)?.project_id ?? null,
    finished_ad_count: ads.length - unfinishedAds.length,
  }
}

export const clipRoutes: Routes = {
  'GET /clips': ({ data, query }): PaginatedClipList => {
    const clips = data.products
      .filter(({ id }) => id === (query.product_id ?? id))
      .flatMap(({ id }) => data.clips.filter((clip) => clip.product_id === id))
    return getPage(clips, query)
  },

  'POST /clips': ({
    data,
    body,
    options,
  }: ApiRequest<NewClipRequest>): Clip => {
    const { upload_id, ...values } = body
    const { size_bytes } = consumeUpload(data, upload_id)
    return insertClip(data, options.media, { ...values, size_bytes })
  },

  'GET /clips/:id': ({ data, params }): Clip =>
    findRecord(data.clips, params.id),

  'PATCH /clips/:id': ({
    data,
    params,
    body,
  }: ApiRequest<PatchedClipUpdateRequest>): Clip =>
    Object.assign(findRecord(data.clips, params.id), body),

  'DELETE /clips/:id': ({ data, params }): void => {
    const clip = findRecord(data.clips, params.id)
    if (getClipUsage(data, clip.id).unfinished_ad_count > 0) {
      throw new HttpError(409, 'clip_in_use')
    }
    data.clips = data.clips.filter((other) => other !== clip)
    findRecord(data.products, clip.product_id).clip_count -= 1
    data.account.clip_count -= 1
  },

  'GET /clips/:id/usage': ({ data, params }): ClipUsage =>
    getClipUsage(data, findRecord(data.clips, params.id).id),
}
