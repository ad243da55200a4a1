import { createInMemoryApi } from '../../api/createInMemoryApi'
import takeUrl from '../../api/take.m4a'
import { showSignInCode } from '../previewStore'
import { receivePushMessage } from '../services/browserPush'
import { createBrowserStorage } from '../services/browserStorage'
import { loadSampleClips } from '../services/sampleClips'
import { startPreview } from '../startPreview'

void startPreview(async () => {
  const clips = (await loadSampleClips()).map((clip) => ({
    videoUrl: clip.url,
    posterUrl: clip.thumbnailUri ?? '',
    durationMs: clip.durationMs ?? 0,
  }))
  return {
    baseUrl: '/api/v1',
    adapter: createInMemoryApi({
      storage: createBrowserStorage('api'),
      media: { clips, takeUrl },
      onSignInCode: showSignInCode,
      onAdReady: (target) =>
        receivePushMessage({
          id: crypto.randomUUID(),
          title: 'Your ad is ready',
          body: 'Tap to watch it.',
          target,
        }),
    }),
  }
})
