import axios from 'axios'
import { createDevClient, observeSignInCodes } from '../../devClient'
import { showSignInCode } from '../previewStore'
import { pollPushMessages } from '../services/browserPush'
import { startPreview } from '../startPreview'

const SERVER_URL: string =
  import.meta.env.HOOKLINE_SERVER_URL ?? 'http://127.0.0.1:8000'

void startPreview(() => {
  const devClient = createDevClient(SERVER_URL)
  pollPushMessages(devClient)
  return {
    baseUrl: `${SERVER_URL}/api/v1`,
    createAppleCredential: devClient.createAppleCredential,
    adapter: observeSignInCodes(
      axios.getAdapter('xhr'),
      devClient,
      showSignInCode
    ),
  }
})
