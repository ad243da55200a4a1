import { finishRender } from '../../../src/mobile/dev/api/adProgress'
import { addLedgerEntry } from '../../../src/mobile/dev/api/records'
import { insertClip } from '../../../src/mobile/dev/api/routes/clips'
import { insertProduct } from '../../../src/mobile/dev/api/routes/products'
import { insertProject } from '../../../src/mobile/dev/api/routes/projects'
import type {
  AccountData,
  SampleMedia,
} from '../../../src/mobile/dev/api/types'
import type { Ad, Clip } from '../../../src/mobile/src/api/generated/model'
import { PREVIEW_URL } from '../../support/environment'
import { SAMPLE_PRODUCT } from '../../support/seller'

/** The URL under which `SceneApi` serves the files of src/mobile/dev. */
export const MEDIA_URL = `${PREVIEW_URL}/media`

/** Has the maximum length of 120 characters. */
export const LONG_PRODUCT_NAME =
  'Extra Large Hand-Glazed Stoneware Morning Mug with Comfort Handle, Deep Teal, 350 ml, Dishwasher Safe, Gift Box Included'

const CLIP_LABELS = {
  'mug-wide': 'Whole mug',
  'mug-orbit': 'All the way round',
  'mug-close-up': 'The glaze',
  'mug-box': 'Gift box',
}

export const SAMPLE_MEDIA: SampleMedia = {
  clips: Object.keys(CLIP_LABELS).map((name) => ({
    videoUrl: `${MEDIA_URL}/samples/${name}.mp4`,
    posterUrl: `${MEDIA_URL}/samples/${name}.jpg`,
    filmstripUrl: `${MEDIA_URL}/samples/${name}-filmstrip.jpg`,
    durationMs: 5000,
  })),
  takeUrl: `${MEDIA_URL}/api/take.m4a`,
}

/** Adds a product with three clips, and returns the clips. */
export function addFilmedProduct(
  data: AccountData,
  name = SAMPLE_PRODUCT.name
): Clip[] {
  const product = insertProduct(data, {
    ...SAMPLE_PRODUCT,
    name,
    suggested_short_name: SAMPLE_PRODUCT.name,
  })
  const labels = Object.values(CLIP_LABELS)
  const clips = Array.from({ length: 3 }, () =>
    insertClip(data, SAMPLE_MEDIA, {
      product_id: product.id,
      label: labels[data.clips.length % labels.length],
    })
  )
  product.image_url = clips[0].thumbnail_url
  return clips
}

/**
 * Adds a project with one ad for each item of `adFields`, and leaves the
 * balance unchanged. An ad without a `state` is rendered.
 */
export function addProject(
  data: AccountData,
  adFields: Partial<Ad>[] = [{}],
  productName = SAMPLE_PRODUCT.name
): Ad[] {
  const clips = addFilmedProduct(data, productName)
  addLedgerEntry(data, { delta: 12 * adFields.length, reason: 'subscription' })
  const request = {
    product_id: clips[0].product_id,
    clips: clips.map(({ id }) => ({ clip_id: id, in_ms: 500, out_ms: 4500 })),
    variant_count: adFields.length,
    target_length_sec: 15 as const,
    voice_id: data.voices[0].id,
    include_subtitles: true,
  }
  const project = insertProject(data, request, SAMPLE_MEDIA)
  const ads = data.ads.filter((ad) => ad.project_id === project.id)
  for (const ad of ads) {
    ad.segments[ad.segments.length - 1].overlay_text = 'Morning Mug\nShop now'
    if (!adFields[ad.index].state) {
      finishRender(ad)
    }
    Object.assign(ad, adFields[ad.index])
  }
  return ads
}

export const APPROVED_AD: Partial<Ad> = { script_approved: true }

export const RENDERING_AD: Partial<Ad> = {
  state: 'rendering',
  progress_percent: 72,
}

export const FAILED_AD: Partial<Ad> = {
  state: 'failed',
  error_code: 'render_failed',
  refunded_credits: 12,
  thumbnail_url: null,
}
