import { getProject } from '@/api/generated/endpoints'
import { invalidateUrls } from '@/api/queryClient'
import { findListedProject } from '@/features/projects/api/projectList'
import { navigationRef } from '@/navigation/navigationRef'
import type { NotificationTarget } from '@/services/types'

/** Opens Finish above Project if the ad is ready, else Project. */
export async function openNotificationTarget({
  projectId,
  adId,
}: NotificationTarget): Promise<void> {
  const project = await getProject(projectId).catch(() =>
    findListedProject(projectId)
  )
  // The project may be deleted, or belong to an account that has signed out.
  if (!project) {
    return
  }
  void invalidateUrls('/projects', `/ads/${adId}`)
  const isReady = project.ads.some(
    ({ id, state }) => id === adId && state === 'ready'
  )
  const routes = [
    { name: 'Home' },
    { name: 'Project', params: { projectId } },
    ...(isReady ? [{ name: 'Finish', params: { adId } }] : []),
  ]
  navigationRef.resetRoot({ index: routes.length - 1, routes })
}
