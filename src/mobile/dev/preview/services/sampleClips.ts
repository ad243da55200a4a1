import { createMediaItem, type MediaItem } from './mediaCollections'

const SAMPLE_URLS_BY_PATH = import.meta.glob<string>('../../samples/*.mp4', {
  eager: true,
  import: 'default',
  query: '?url',
})

interface SampleClip extends MediaItem {
  url: string
}

let sampleClips: Promise<SampleClip[]> | undefined

async function loadSampleClip(path: string, url: string): Promise<SampleClip> {
  const fileName = path.slice(path.lastIndexOf('/') + 1)
  const response = await fetch(url)
  const item = await createMediaItem(await response.blob(), fileName)
  return { ...item, id: fileName, url }
}

export function loadSampleClips(): Promise<SampleClip[]> {
  sampleClips ??= Promise.all(
    Object.entries(SAMPLE_URLS_BY_PATH).map(([path, url]) =>
      loadSampleClip(path, url)
    )
  )
  return sampleClips
}
