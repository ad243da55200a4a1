import { uniq } from 'es-toolkit'
import { useEffect, useEffectEvent } from 'react'
import { useIsOnline } from '@/api/connectivity'
import { cacheMedia } from '@/api/mediaCache'
import { removeSignature } from '@/api/signedUrls'
import { useServices } from '@/services/ServicesContext'
import type { AdDraft } from './useAdDraft'

/** Downloads the takes and clip previews of `draft`, so that it plays offline. */
export function useMediaPrefetch({ schedule, context }: AdDraft): void {
  const { files } = useServices()
  const isOnline = useIsOnline()
  const clips = schedule.segments.map(
    ({ segment }) => context.clips[segment.clip_id]
  )
  const urls = uniq([
    ...schedule.lines.flatMap(({ line }) => line.take?.audio_url ?? []),
    ...clips.flatMap((clip) => clip?.filmstrip_url ?? []),
    ...clips.flatMap((clip) => clip?.preview_url ?? []),
  ])
  const fileSetKey = urls.map(removeSignature).sort().join()

  const downloadFiles = useEffectEvent(async (signal: AbortSignal) => {
    for (const url of urls) {
      if (!signal.aborted) {
        // The component that needs a missing file reports it.
        await cacheMedia(files, url).catch(() => undefined)
      }
    }
  })
  useEffect(() => {
    const controller = new AbortController()
    if (isOnline) {
      void downloadFiles(controller.signal)
    }
    return () => controller.abort()
  }, [fileSetKey, isOnline])
}
