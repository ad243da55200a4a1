import { createMediaItem, type MediaItem } from './mediaCollections'

const URLS_BY_PATH = import.meta.glob<string>('../../samples/*.{jpg,mp4}', {
  eager: true,
  import: 'default',
  query: '?url&no-inline',
})

export const SAMPLE_CLIPS = [
  'mug-wide',
  'mug-orbit',
  'mug-close-up',
  'mug-box',
].map((name) => ({
  fileName: `${name}.mp4`,
  videoUrl: URLS_BY_PATH[`../../samples/${name}.mp4`],
  posterUrl: URLS_BY_PATH[`../../samples/${name}.jpg`],
  filmstripUrl: URLS_BY_PATH[`../../samples/${name}-filmstrip.jpg`],
  durationMs: 5000,
}))

let sampleItems: Promise<MediaItem[]> | undefined

export function loadSampleClips(): Promise<MediaItem[]> {
  sampleItems ??= Promise.all(
    SAMPLE_CLIPS.map(async ({ fileName, videoUrl }) => {
      const response = await fetch(videoUrl)
      const item = await createMediaItem(await response.blob(), fileName)
      return { ...item, id: fileName }
    })
  )
  return sampleItems
}
