import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'
import { useServices } from '@/services/ServicesContext'
import type { LibraryPage, LibraryPageRequest } from '@/services/types'

const PAGE_SIZE = 60

/** Pages through the device's photo library while `isEnabled`. */
export function useLibraryAssets<Asset>(
  kind: 'videos' | 'photos',
  listAssets: (request: LibraryPageRequest) => Promise<LibraryPage<Asset>>,
  isEnabled: boolean
): UseInfiniteQueryResult<Asset[]> {
  const { photoLibrary } = useServices()
  const query = useInfiniteQuery({
    queryKey: ['photoLibrary', kind],
    queryFn: ({ pageParam }) =>
      listAssets({ pageSize: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.assets),
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { isLocal: true },
  })

  const { refetch } = query
  useEffect(
    () =>
      isEnabled ? photoLibrary.subscribe(() => void refetch()) : undefined,
    [isEnabled, photoLibrary, refetch]
  )
  return query
}
