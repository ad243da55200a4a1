import { createInMemoryApi } from '../../api/createInMemoryApi'
import takeUrl from '../../api/take.m4a'
import { showSignInCode } from '../previewStore'
import { receivePushMessage } from '../services/browserPush'
import { createBrowserStorage } from '../services/browserStorage'
import { SAMPLE_CLIPS } from '../services/sampleClips'
import { startPreview } from '../startPreview'

void startPreview(() => ({
  baseUrl: '/api/v1',
  createAppleCredential: async () => ({
    identityToken: 'token',
    nonce: 'nonce',
    authorizationCode: 'code',
  }),
  adapter: createInMemoryApi({
    storage: createBrowserStorage('api'),
    media: { clips: SAMPLE_CLIPS, takeUrl },
    onSignInCode: showSignInCode,
    onAdReady: (target) =>
      receivePushMessage({
        id: crypto.randomUUID(),
        title: 'Your ad is ready',
        body: 'Tap to watch it.',
        target,
      }),
  }),
}))
