import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getErrorMessage } from '@/api/errorMessages'
import type { Ad } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { showToast } from '@/components/toast'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { TransferCancelledError } from '@/services/errors'
import { useServices } from '@/services/ServicesContext'
import { downloadAd } from '../downloadAd'

type AdExport = {
  saveVideo: () => void
  shareVideo: () => void
  cancelDownload: () => void
  /** From 0 to 1 while an export runs, otherwise null. */
  progress: number | null
}

export function useAdExport(ad: Ad): AdExport {
  const { t } = useTranslation('finish')
  const { files, haptics, photoLibrary, share } = useServices()
  const libraryPermission = usePermission('photoLibrary')
  const [progress, setProgress] = useState(0)
  const abortController = useRef<AbortController>(null)

  useEffect(() => () => abortController.current?.abort(), [])

  function downloadVideo(): Promise<string> {
    abortController.current = new AbortController()
    setProgress(0)
    return downloadAd(files, ad, {
      signal: abortController.current.signal,
      onProgress: setProgress,
    })
  }

  function reportFailure(error: Error): void {
    if (!(error instanceof TransferCancelledError)) {
      showToast(getErrorMessage(error), 'error')
      void invalidateUrls(`/ads/${ad.id}`)
    }
  }

  const saving = useMutation({
    mutationFn: async () => {
      if (await libraryPermission.requestAccess()) {
        await photoLibrary.saveVideo(await downloadVideo())
        haptics.trigger('success')
        showToast(t('saved'))
      }
    },
    onError: reportFailure,
  })
  const sharing = useMutation({
    mutationFn: async () => share.shareVideo(await downloadVideo()),
    onError: reportFailure,
  })

  return {
    saveVideo: saving.mutate,
    shareVideo: sharing.mutate,
    cancelDownload: () => abortController.current?.abort(),
    progress: saving.isPending || sharing.isPending ? progress : null,
  }
}
