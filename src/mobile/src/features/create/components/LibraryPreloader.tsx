import { useEffect } from 'react'
import { cacheMedia } from '@/api/mediaCache'
import { useClips } from '@/features/clips/hooks/useClips'
import {
  FILMED_PRODUCTS_FILTER,
  SAVED_PRODUCTS_FILTER,
  useProducts,
} from '@/features/products/hooks/useProducts'
import { useVoices } from '@/features/voices/hooks/useVoices'
import { useServices } from '@/services/ServicesContext'

const THUMBNAIL_COUNT = 30

/**
 * Keeps the voices and the newest products, clips and thumbnails cached, so that
 * they show offline even if their screens have not been opened since a change.
 */
export function LibraryPreloader() {
  const { files } = useServices()
  const clips = useClips().data
  useProducts(SAVED_PRODUCTS_FILTER)
  useProducts(FILMED_PRODUCTS_FILTER)
  useVoices()

  useEffect(() => {
    const urls = (clips ?? [])
      .slice(0, THUMBNAIL_COUNT)
      .flatMap((clip) => clip.thumbnail_url ?? [])
    // A failed download is repeated when its picture is shown.
    void Promise.allSettled(urls.map((url) => cacheMedia(files, url)))
  }, [clips, files])

  return null
}
