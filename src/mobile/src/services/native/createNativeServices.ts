import Clipboard from '@react-native-clipboard/clipboard'
import { Checkbox } from 'expo-checkbox'
import BootSplash from 'react-native-bootsplash'
import { version } from '../../../app.json'
import type { Services } from '../types'
import { unavailableBilling } from '../unavailableBilling'
import { appleAuth } from './appleAuth'
import { appState } from './appState'
import { createAudioRecorder } from './audioRecorder'
import { files, removeAbandonedFiles } from './files'
import { haptics } from './haptics'
import { NativeCamera } from './NativeCamera'
import { NativeVideoPlayer } from './NativeVideoPlayer'
import { createNetwork } from './network'
import { createPermissions } from './permissions'
import { createPhotoLibrary } from './photoLibrary'
import { createPush } from './push'
import { createScreenLock } from './screenLock'
import { share } from './share'
import { createStorage } from './storage'
import { tokenStorage } from './tokenStorage'

export function createNativeServices(): Services {
  void removeAbandonedFiles()
  const permissions = createPermissions(createStorage('permission-refusals'))
  return {
    appleAuth,
    appState,
    appVersion: version,
    audioRecorder: createAudioRecorder(),
    billing: unavailableBilling,
    clipboard: { setText: (text) => Clipboard.setString(text) },
    files,
    haptics,
    network: createNetwork(),
    permissions,
    photoLibrary: createPhotoLibrary(permissions, appState),
    push: createPush(),
    screenLock: createScreenLock(),
    share,
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    storage: createStorage('app'),
    tokenStorage,
    Camera: NativeCamera,
    Checkbox,
    VideoPlayer: NativeVideoPlayer,
  }
}
