import type {
  Ad,
  Clip,
  NewProjectRequest,
  Product,
  Project,
} from '@/api/generated/model'
import { finishRender } from '../api/adProgress'
import { findRecord } from '../api/records'
import { insertClip } from '../api/routes/clips'
import { insertProduct } from '../api/routes/products'
import { insertProject } from '../api/routes/projects'
import type { AccountData } from '../api/types'
import { TEST_MEDIA } from './testMedia'

export function addProduct(
  data: AccountData,
  fields: Partial<Product> = {}
): Product {
  return insertProduct(data, {
    name: 'Morning Mug',
    description: 'A stoneware mug.',
    key_points: ['Dishwasher safe'],
    price_text: '$24',
    ...fields,
  })
}

export function addClip(
  data: AccountData,
  product: Product,
  fields: Partial<Clip> = {}
): Clip {
  return insertClip(data, TEST_MEDIA, { product_id: product.id, ...fields })
}

/** Adds a charged project whose ads stay queued until the test changes them. */
export function addProject(
  data: AccountData,
  fields: Partial<NewProjectRequest> = {}
): Project {
  const product = addProduct(data)
  const clip = addClip(data, product)
  const request = {
    product_id: product.id,
    clips: [{ clip_id: clip.id, in_ms: 0, out_ms: clip.duration_ms }],
    variant_count: 1,
    target_length_sec: 15,
    voice_id: data.voices[0].id,
    include_subtitles: true,
    ...fields,
  }
  return insertProject(data, request, TEST_MEDIA)
}

/** Adds a project with one rendered 15 s ad, which leaves 48 credits. */
export function addReadyAd(data: AccountData, fields: Partial<Ad> = {}): Ad {
  const ad = findRecord(data.ads, addProject(data).ads[0].id)
  finishRender(ad)
  return Object.assign(ad, fields)
}
