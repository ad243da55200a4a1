import { queryOptions, useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { v5 as createNameUuid } from 'uuid'
import { getAccountCacheDirectory } from '@/features/auth/accountDirectories'
import { DownloadStatusError } from '@/services/errors'
import { useServices } from '@/services/ServicesContext'
import type { FileService } from '@/services/types'
import { queryClient } from './queryClient'
import { refreshSignedUrls, removeSignature } from './signedUrls'

async function downloadMedia(
  files: FileService,
  url: string,
  signal: AbortSignal
): Promise<string> {
  const unsignedUrl = removeSignature(url)
  const extension = unsignedUrl.slice(unsignedUrl.lastIndexOf('.'))
  const fileName = createNameUuid(unsignedUrl, createNameUuid.URL) + extension
  const path = `${getAccountCacheDirectory()}/media/${fileName}`
  try {
    if (!(await files.exists(path))) {
      await files.download(url, path, { signal })
    }
  } catch (error) {
    if (error instanceof DownloadStatusError) {
      refreshSignedUrls()
    }
    throw error
  }
  return files.getUri(path)
}

function getMediaQueryOptions(files: FileService, url: string) {
  // The server never rewrites a stored file, so the key omits the signature.
  // eslint-disable-next-line @tanstack/query/exhaustive-deps
  return queryOptions({
    queryKey: ['media', { url: removeSignature(url) }],
    // The signal drops the download when its tile scrolls out of the list.
    queryFn: ({ signal }) => downloadMedia(files, url, signal),
    meta: { isLocal: true },
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  })
}

/** Downloads the file at the signed `url` once and returns its local URI. */
export function cacheMedia(files: FileService, url: string): Promise<string> {
  return queryClient.fetchQuery(getMediaQueryOptions(files, url))
}

/**
 * Returns the local URI of the file at the signed `url`, or null until it is
 * downloaded. The URI works offline and survives a change of signature.
 */
export function useCachedMedia(url: string | null | undefined): {
  uri: string | null
  hasFailed: boolean
  retryDownload: () => void
} {
  const { files } = useServices()
  const { data, isError, refetch } = useQuery({
    ...getMediaQueryOptions(files, url ?? ''),
    enabled: Boolean(url),
  })

  const retryFailedDownload = useEffectEvent(() => {
    if (isError) {
      void refetch()
    }
  })
  useEffect(() => retryFailedDownload(), [url])

  return {
    uri: data ?? null,
    hasFailed: isError,
    retryDownload: () => void refetch(),
  }
}
