import { exportAd } from '@/api/generated/endpoints'
import type { AdSummary } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { getAccountCacheDirectory } from '@/features/auth/accountDirectories'
import type { FileService, TransferOptions } from '@/services/types'

/** Asks the server for the approved video and returns its path in app storage. */
export async function downloadAd(
  files: FileService,
  ad: AdSummary,
  options: TransferOptions
): Promise<string> {
  const { download_url } = await exportAd(ad.id, { signal: options.signal })
  void invalidateUrls(`/projects/${ad.project_id}`)
  const directory = `${getAccountCacheDirectory()}/exports/${ad.id}`
  // The share sheet shows this file name.
  const path = `${directory}/hookline-ad-${ad.index + 1}.mp4`
  await files.download(download_url, path, options)
  return path
}
