import type { InfiniteData } from '@tanstack/react-query'
import {
  getGetClipQueryKey,
  getListClipsQueryKey,
} from '@/api/generated/endpoints'
import type { Clip, PaginatedClipList } from '@/api/generated/model'
import { queryClient } from '@/api/queryClient'

/** The key prefix of every paged clip list. */
export const CLIP_PAGES_KEY = [...getListClipsQueryKey(), 'pages']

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
