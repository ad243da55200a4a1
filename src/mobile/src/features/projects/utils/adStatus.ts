import type { AdSummary, Project } from '@/api/generated/model'

export function isAdRunning({ state }: Pick<AdSummary, 'state'>): boolean {
  return state !== 'ready' && state !== 'failed'
}

export function isProjectRunning({ ads }: Pick<Project, 'ads'>): boolean {
  return ads.some(isAdRunning)
}
