import { useInfiniteQuery, useQueries } from '@tanstack/react-query'
import { getGetClipQueryOptions } from '@/api/generated/endpoints'
import type { Clip } from '@/api/generated/model'
import { flattenPages } from '@/api/pagination'
import { projectListQueryOptions } from '@/features/projects/api/projectList'

/** Returns the clips of the newest project of `productId` that Home has loaded. */
export function useLastProjectClips(productId: string): {
  data: Clip[]
  isLoading: boolean
} {
  const { data: projects } = useInfiniteQuery({
    ...projectListQueryOptions,
    select: flattenPages,
    enabled: false,
  })
  const project = projects?.find(({ product_id }) => product_id === productId)
  const queries = useQueries({
    queries: (project?.clips ?? []).map(({ clip_id }) =>
      getGetClipQueryOptions(clip_id)
    ),
  })
  return {
    data: queries.flatMap((query) => (query.isSuccess ? query.data : [])),
    isLoading: queries.some((query) => query.isLoading),
  }
}
