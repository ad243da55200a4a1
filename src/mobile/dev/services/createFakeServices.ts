import { Checkbox } from 'expo-checkbox'
import { createStore } from 'zustand'
import type {
  PermissionName,
  PermissionStatus,
  Services,
} from '@/services/types'
import {
  createDeviceState,
  createFakeAppState,
  createFakeNetwork,
  createFakePermissions,
  setPermission,
} from './deviceState'
import { createFakeAudioRecorder } from './fakeAudioRecorder'
import { createFakeBilling } from './fakeBilling'
import { createFakeBillingState } from './fakeBillingState'
import {
  createFakeCamera,
  createFakeVideoPlayer,
  FakeAppleButton,
} from './fakeComponents'
import { createFakeFiles } from './fakeFiles'
import { createFakePhotoLibrary } from './fakePhotoLibrary'
import { createFakePush } from './fakePush'
import { createFakeStorage, createFakeTokenStorage } from './fakeStorage'

export type FakeServices = ReturnType<typeof createFakeServices>

/**
 * Returns in-memory services for tests: online, in the foreground, with every
 * permission granted. `controls` changes and inspects the simulated phone.
 */
export function createFakeServices(overrides: Partial<Services> = {}) {
  const device = createStore(() => createDeviceState('granted'))
  const billingStore = createStore(createFakeBillingState)
  const files = createFakeFiles()
  const audioRecorder = createFakeAudioRecorder(files)
  const photoLibrary = createFakePhotoLibrary(files)
  const push = createFakePush()
  const seeks: { uri: string; positionMs: number }[] = []
  const sharedPaths: string[] = []
  let clipboardText = ''

  const services: Services = {
    appleAuth: {
      isSupported: false,
      signIn: async () => null,
      Button: FakeAppleButton,
    },
    appState: createFakeAppState(device),
    appVersion: '1.0.0',
    audioRecorder,
    billing: createFakeBilling(billingStore, 0),
    clipboard: {
      setText: (text) => {
        clipboardText = text
      },
    },
    files,
    haptics: { trigger: () => {} },
    network: createFakeNetwork(device),
    permissions: createFakePermissions(device, () =>
      device.setState({ isForeground: false })
    ),
    photoLibrary,
    push,
    screenLock: { preventLock: () => () => {} },
    share: {
      shareVideo: async (path) => {
        sharedPaths.push(path)
      },
    },
    splash: { hide: async () => {} },
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(createFakeStorage()),
    Camera: createFakeCamera(files),
    Checkbox,
    VideoPlayer: createFakeVideoPlayer((uri, positionMs) =>
      seeks.push({ uri, positionMs })
    ),
    ...overrides,
  }

  return {
    ...services,
    controls: {
      setOnline: (isOnline: boolean) => device.setState({ isOnline }),
      setForeground: (isForeground: boolean) =>
        device.setState({ isForeground }),
      setPermission: (name: PermissionName, status: PermissionStatus) =>
        setPermission(device, name, status),
      billingStore,
      addFile: files.addFile,
      getFilePaths: files.getPaths,
      addLibraryVideo: photoLibrary.addVideo,
      addLibraryPhoto: photoLibrary.addPhoto,
      savedPaths: photoLibrary.savedPaths,
      sharedPaths,
      getClipboardText: () => clipboardText,
      seeks,
      isRecordingAudio: audioRecorder.isRecording,
      emitRecorderProgress: audioRecorder.emitProgress,
      getScheduledNotifications: push.getScheduledNotifications,
      tapNotification: push.tapNotification,
    },
  }
}
