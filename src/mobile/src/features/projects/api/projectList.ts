import { infiniteQueryOptions } from '@tanstack/react-query'
import { listProjects } from '@/api/generated/endpoints'
import type { AdSummary, Project } from '@/api/generated/model'
import {
  cursorPagination,
  flattenPages,
  truncateCachedPages,
} from '@/api/pagination'
import { queryClient } from '@/api/queryClient'

export const projectListQueryOptions = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: ['/projects'],
  queryFn: ({ pageParam }) => listProjects({ cursor: pageParam }),
})

export function truncateProjectPages(): void {
  truncateCachedPages(projectListQueryOptions.queryKey)
}

function getListedProjects(): Project[] {
  const data = queryClient.getQueryData(projectListQueryOptions.queryKey)
  return data ? flattenPages(data) : []
}

export function findListedProject(projectId: string): Project | undefined {
  return getListedProjects().find(({ id }) => id === projectId)
}

export function findListedAd(adId: string): AdSummary | undefined {
  return getListedProjects()
    .flatMap(({ ads }) => ads)
    .find(({ id }) => id === adId)
}

/** Changes the cached list in place, which avoids refetching all its pages. */
export function updateListedProjects(
  update: (projects: Project[]) => Project[]
): void {
  queryClient.setQueryData(
    projectListQueryOptions.queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          results: update(page.results),
        })),
      }
  )
}
