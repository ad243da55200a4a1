import type { InfiniteData } from '@tanstack/react-query'
import {
  getGetClipQueryKey,
  getListClipsQueryKey,
} from '@/api/generated/endpoints'
import type { Clip, PaginatedClipList } from '@/api/generated/model'
import { queryClient } from '@/api/queryClient'

/** The key prefix of every paged clip list. */
export const CLIP_PAGES_KEY = [...getListClipsQueryKey(), 'pages']

const MAX_RETAINED_PAGE_COUNT = 4

/** Drops a list's later pages, because a refetch reloads every cached page. */
export function truncateClipPages(productId: string | undefined): void {
  const queryKey = [...CLIP_PAGES_KEY, { productId }]
  queryClient.setQueryData<InfiniteData<PaginatedClipList>>(
    queryKey,
    (data) =>
      data && {
        pages: data.pages.slice(0, MAX_RETAINED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
      },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt }
  )
}

export function cacheClip(clip: Clip): void {
  queryClient.setQueryData(getGetClipQueryKey(clip.id), clip)
}

/** Changes the cached lists in place, which avoids refetching all their pages. */
export function updateListedClips(update: (clips: Clip[]) => Clip[]): void {
  const updatePage = (page: PaginatedClipList) => ({
    ...page,
    results: update(page.results),
  })
  queryClient.setQueriesData<InfiniteData<PaginatedClipList>>(
    { queryKey: CLIP_PAGES_KEY },
    (data) => data && { ...data, pages: data.pages.map(updatePage) }
  )
}
