import { queryOptions } from '@tanstack/react-query'
import {
  getGetAdQueryOptions,
  getGetProjectQueryKey,
  getProject,
} from '@/api/generated/endpoints'
import type { Project } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'
import { isAdRunning, isProjectRunning } from '../utils/adStatus'
import { getPollInterval } from './polling'
import {
  findListedProject,
  projectListQueryOptions,
  updateListedProjects,
} from './projectList'

/** Fetches a project and updates the cached records that depend on it. */
async function fetchProject(projectId: string): Promise<Project> {
  const project = await getProject(projectId)
  const listedProject = findListedProject(projectId)
  if (!listedProject) {
    void queryClient.invalidateQueries(projectListQueryOptions, {
      cancelRefetch: false,
    })
    void invalidateUrls('/account')
    return project
  }
  updateListedProjects((projects) =>
    projects.map((other) => (other.id === projectId ? project : other))
  )
  const changedAds = project.ads.filter(
    (ad, index) => ad.state !== listedProject.ads[index].state
  )
  if (changedAds.length > 0) {
    // A failed ad changes the balance.
    void invalidateUrls('/account', ...changedAds.map((ad) => `/ads/${ad.id}`))
  }
  // Invalidation skips an ad that no screen shows, which would then open offline as running.
  for (const { id } of changedAds.filter((ad) => !isAdRunning(ad))) {
    void queryClient.prefetchQuery(getGetAdQueryOptions(id))
  }
  return project
}

/** Polls while an ad of the project is running and the app is in the foreground. */
export function getProjectQueryOptions(projectId: string) {
  return queryOptions({
    queryKey: getGetProjectQueryKey(projectId),
    queryFn: () => fetchProject(projectId),
    initialData: () => findListedProject(projectId),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(state, isProjectRunning),
  })
}
