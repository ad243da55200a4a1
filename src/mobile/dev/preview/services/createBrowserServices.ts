import type { AppleCredential, Services } from '@/services/types'
import { version } from '../../../app.json'
import {
  createFakeNetwork,
  createFakePermissions,
} from '../../services/deviceState'
import { createFakeBilling } from '../../services/fakeBilling'
import { createFakeTokenStorage } from '../../services/fakeStorage'
import { useBillingStore } from '../billingStore'
import { moveAppToBackground, usePhoneSettings } from '../previewStore'
import { BrowserAppleButton } from './BrowserAppleButton'
import { createBrowserAppState } from './browserAppState'
import { createBrowserAudioRecorder } from './browserAudioRecorder'
import { BrowserCheckbox } from './BrowserCheckbox'
import { loadBrowserFiles } from './browserFiles'
import { createBrowserPhotoLibrary } from './browserPhotoLibrary'
import { startBrowserPush } from './browserPush'
import { createBrowserStorage } from './browserStorage'
import { BrowserVideoPlayer } from './BrowserVideoPlayer'
import { createBrowserCamera } from './createBrowserCamera'
import { addMediaItem } from './mediaCollections'

export async function createBrowserServices(
  createAppleCredential: () => Promise<AppleCredential>
): Promise<Services> {
  const files = await loadBrowserFiles()
  return {
    appleAuth: {
      isSupported: true,
      signIn: createAppleCredential,
      Button: BrowserAppleButton,
    },
    appState: createBrowserAppState(),
    appVersion: version,
    audioRecorder: createBrowserAudioRecorder(files),
    billing: createFakeBilling(useBillingStore),
    clipboard: {
      setText: (text) => void navigator.clipboard.writeText(text),
    },
    files,
    haptics: { trigger: () => {} },
    network: createFakeNetwork(usePhoneSettings),
    permissions: createFakePermissions(usePhoneSettings, moveAppToBackground),
    photoLibrary: createBrowserPhotoLibrary(files),
    push: startBrowserPush(),
    screenLock: { preventLock: () => () => {} },
    share: {
      shareVideo: async (path) => {
        await addMediaItem('shared', files.getBlob(path), 'hookline-ad.mp4')
      },
    },
    splash: { hide: async () => {} },
    storage: createBrowserStorage('app'),
    tokenStorage: createFakeTokenStorage(createBrowserStorage('keychain')),
    Camera: createBrowserCamera(files),
    Checkbox: BrowserCheckbox,
    VideoPlayer: BrowserVideoPlayer,
  }
}
