import type { Project } from '@/api/generated/model'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { i18n } from '@/i18n'
import type { LocalNotification } from '@/services/types'

const MIN_DELAY_MS = 10_000

/** Returns one notification per running project, due at the server's estimated finish. */
export function buildRenderReminders(
  projects: Project[],
  nowMs: number
): LocalNotification[] {
  return projects.flatMap((project) => {
    const runningAd = project.ads.find(isAdRunning)
    if (!runningAd) {
      return []
    }
    const finishTimeMs = new Date(
      project.estimated_finish_at ?? nowMs
    ).getTime()
    return {
      id: project.id,
      title: i18n.t('reminder.title', { ns: 'notifications' }),
      body: i18n.t('reminder.body', {
        ns: 'notifications',
        productName: project.product_name,
      }),
      target: { projectId: project.id, adId: runningAd.id },
      deliverAtMs: Math.max(finishTimeMs, nowMs + MIN_DELAY_MS),
    }
  })
}
