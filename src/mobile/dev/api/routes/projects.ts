import { v4 as createUuid } from 'uuid'
import type {
  NewProjectRequest,
  PaginatedProjectList,
  Project,
} from '@/api/generated/model'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { advanceAd } from '../adProgress'
import { addLedgerEntry, config, findRecord, getPage } from '../records'
import { buildAd } from '../sampleAd'
import type { AccountData, ApiRequest, Routes, SampleMedia } from '../types'

const ESTIMATED_DURATION_MS = 8000

function serializeProject(data: AccountData, projectId: string): Project {
  const ads = data.ads.filter((ad) => ad.project_id === projectId)
  const finishTime = new Date(Date.now() + ESTIMATED_DURATION_MS)
  return {
    ...findRecord(data.projects, projectId),
    ads,
    estimated_finish_at: ads.some(isAdRunning)
      ? finishTime.toISOString()
      : null,
  }
}

/** Charges for a project and adds it with its queued ads. */
export function insertProject(
  data: AccountData,
  body: NewProjectRequest,
  media: SampleMedia
): Project {
  const { prices } = config
  const product = findRecord(data.products, body.product_id)
  const voice = findRecord(data.voices, body.voice_id)
  const clips = body.clips.map((clip) => findRecord(data.clips, clip.clip_id))
  const adCredits =
    prices.ad_base_credits +
    (prices.length_step_credits * body.target_length_sec) /
      prices.length_step_sec +
    (voice.kind === 'clone' ? prices.cloned_voice_credits : 0)
  const project = {
    ...body,
    id: createUuid(),
    product_name: product.name,
    thumbnail_url: clips[0].thumbnail_url,
    voice: {
      id: voice.id,
      kind: voice.kind,
      name: voice.name,
      is_deleted: false,
    },
    subtitle_style: body.subtitle_style ?? 'pop',
    credits_charged: adCredits * body.variant_count,
    retry_credits: adCredits,
    estimated_finish_at: null,
    clips: body.clips.map((clip) => ({
      keep_original_sound: false,
      is_talking: false,
      follow_product: false,
      ...clip,
    })),
    created_at: new Date().toISOString(),
  }
  addLedgerEntry(data, {
    delta: -project.credits_charged,
    reason: 'generate',
    job_kind: 'generate',
    item_count: body.variant_count,
    product_name: product.name,
  })
  data.projects.unshift(project)
  for (let index = 0; index < body.variant_count; index++) {
    data.ads.push(buildAd({ project, product, clips, media }, index))
  }
  return serializeProject(data, project.id)
}

export const projectRoutes: Routes = {
  'GET /projects': ({ data, query }): PaginatedProjectList => {
    const page = getPage(data.projects, query)
    return {
      ...page,
      results: page.results.map(({ id }) => serializeProject(data, id)),
    }
  },

  'POST /projects': (request: ApiRequest<NewProjectRequest>): Project => {
    const project = insertProject(
      request.data,
      request.body,
      request.options.media
    )
    project.ads.forEach(({ id }) =>
      advanceAd(findRecord(request.data.ads, id), request)
    )
    return project
  },

  'GET /projects/:id': ({ data, params }): Project =>
    serializeProject(data, params.id),

  'DELETE /projects/:id': ({ data, params }): void => {
    const project = serializeProject(data, params.id)
    const unfinishedCount = project.ads.filter(
      (ad) => isAdRunning(ad) && ad.render_version === 0
    ).length
    if (unfinishedCount > 0) {
      addLedgerEntry(data, {
        delta: unfinishedCount * project.retry_credits,
        reason: 'refund',
        job_kind: 'generate',
      })
    }
    data.projects = data.projects.filter(({ id }) => id !== project.id)
    data.ads = data.ads.filter((ad) => ad.project_id !== project.id)
  },
}
