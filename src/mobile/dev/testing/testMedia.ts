import type { SampleMedia } from '../api/types'

export const TEST_MEDIA: SampleMedia = {
  clips: [
    {
      videoUrl: 'https://example.com/clip.mp4',
      posterUrl: 'https://example.com/clip.jpg',
      filmstripUrl: 'https://example.com/filmstrip.jpg',
      durationMs: 5000,
    },
  ],
  takeUrl: 'https://example.com/take.m4a',
}
