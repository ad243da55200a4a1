import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import type { AdSummary } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useServices } from '@/services/ServicesContext'
import { useKeepAwake } from '@/services/useKeepAwake'
import { downloadAd } from '../downloadAd'

export type AdExport = {
  /** Saves `ads` to the photo library in order, and stops at the first failure. */
  saveAds: (ads: AdSummary[]) => void
  shareAd: (ad: AdSummary) => void
  cancelExport: () => void
  /** Whether `saveAds` has saved the current render of `ad`. */
  isAdSaved: (ad: AdSummary) => boolean
  saveCount: number
  clearSavedAds: () => void
  /** The current ad's download, from 0 to 1. Null unless an export is running. */
  progress: number | null
  error: Error | null
}

export function useAdExport(): AdExport {
  const { files, haptics, photoLibrary, share } = useServices()
  const { requestAccess } = usePermission('photoLibrary')
  const [progress, setProgress] = useState(0)
  const [savedAds, setSavedAds] = useState<AdSummary[]>([])
  const abortController = useRef<AbortController>(null)

  useEffect(() => () => abortController.current?.abort(), [])

  const mutation = useMutation({
    mutationFn: async (runExport: (signal: AbortSignal) => Promise<void>) => {
      abortController.current = new AbortController()
      const { signal } = abortController.current
      try {
        await runExport(signal)
      } catch (error) {
        if (!signal.aborted) {
          throw error
        }
      } finally {
        setProgress(0)
      }
    },
    // The server refuses an ad that was edited since it was cached.
    onError: () => void invalidateUrls('/ads/', '/projects/'),
  })

  useKeepAwake(mutation.isPending)

  function downloadVideo(ad: AdSummary, signal: AbortSignal): Promise<string> {
    return downloadAd(files, ad, { signal, onProgress: setProgress })
  }

  function saveAds(ads: AdSummary[]): void {
    mutation.mutate(async (signal) => {
      if (!(await requestAccess())) {
        return
      }
      for (const ad of ads) {
        await photoLibrary.saveVideo(await downloadVideo(ad, signal))
        setSavedAds((previousAds) => [...previousAds, ad])
        setProgress(0)
      }
      haptics.trigger('success')
    })
  }

  function shareAd(ad: AdSummary): void {
    mutation.mutate(async (signal) => {
      await share.shareVideo(await downloadVideo(ad, signal))
    })
  }

  function isAdSaved({ id, render_version }: AdSummary): boolean {
    return savedAds.some(
      (ad) => ad.id === id && ad.render_version === render_version
    )
  }

  return {
    saveAds,
    shareAd,
    cancelExport: () => abortController.current?.abort(),
    isAdSaved,
    saveCount: savedAds.length,
    clearSavedAds: () => setSavedAds([]),
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
  }
}
