import type { Ad, AdSummary, Project } from '@/api/generated/model'

export function isAdRunning({ state }: Pick<AdSummary, 'state'>): boolean {
  return state !== 'ready' && state !== 'failed'
}

export function isAwaitingReview(ad: AdSummary): boolean {
  return ad.state === 'ready' && !ad.script_approved
}

export function isAdExportable(ad: AdSummary): boolean {
  return ad.state === 'ready' && ad.script_approved && !ad.is_render_outdated
}

export function isProjectRunning({ ads }: Pick<Project, 'ads'>): boolean {
  return ads.some(isAdRunning)
}

export function isCaptionJobRunning({ caption_state }: Ad): boolean {
  return caption_state === 'queued' || caption_state === 'running'
}
