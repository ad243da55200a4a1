import { Image, Platform } from 'react-native'
import { createFakeServices } from '../../../dev/services/createFakeServices'
import type { FakeFileSystemModule } from '../../../dev/services/fakeFileSystemModule'
import { TransferCancelledError } from '../errors'
import { createPhotoLibrary } from './photoLibrary'

jest.mock('react-native-permissions', () => ({ openPhotoPicker: jest.fn() }))
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {
    getPhotos: jest.fn(),
    iosGetImageDataById: jest.fn(),
    saveAsset: jest.fn(),
  },
  progressUpdateEventEmitter:
    jest.requireActual('react-native').DeviceEventEmitter,
}))
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../dev/services/fakeFileSystemModule')
    .createFakeFileSystemModule()
)

const fileSystem = jest.requireMock<FakeFileSystemModule>(
  '@dr.pogodin/react-native-fs'
)
const { CameraRoll, progressUpdateEventEmitter } = jest.requireMock(
  '@react-native-camera-roll/camera-roll'
)

const ASSET = {
  id: 'ph://A1',
  thumbnailUri: 'ph://A1',
  fileName: 'IMG 1.MOV',
  sizeBytes: 900,
}
const RESOLVED_ASSET = {
  node: { image: { filepath: 'file:///DCIM/IMG%201.MOV#YnBsaXN0' } },
}

function createLibrary() {
  const { permissions, appState } = createFakeServices()
  return createPhotoLibrary(permissions, appState)
}

async function listSlowMotionVideo() {
  CameraRoll.getPhotos.mockResolvedValue({
    edges: [
      { node: { subTypes: ['VideoHighFrameRate'], image: { uri: 'ph://A1' } } },
    ],
    page_info: { has_next_page: false },
  })
  const { assets } = await createLibrary().listVideos({ pageSize: 1 })
  return assets[0]
}

beforeEach(() => {
  jest.restoreAllMocks()
  for (const copyMock of [fileSystem.copyFile, fileSystem.copyAssetsVideoIOS]) {
    copyMock.mockReset().mockImplementation(async (_source, destination) => {
      fileSystem.sizesByPath.set(destination, 900)
    })
  }
})

test('lists durations in milliseconds', async () => {
  CameraRoll.getPhotos.mockResolvedValue({
    edges: [
      {
        node: {
          subTypes: [],
          image: {
            uri: 'ph://A1',
            filename: 'IMG 1.MOV',
            fileSize: 900,
            playableDuration: 6.54,
          },
        },
      },
    ],
    page_info: { has_next_page: true, end_cursor: 'ph://A1' },
  })

  const page = await createLibrary().listVideos({ pageSize: 1 })

  expect(page).toEqual({
    assets: [{ ...ASSET, durationMs: 6540 }],
    nextCursor: 'ph://A1',
  })
})

test('the last page has no cursor', async () => {
  CameraRoll.getPhotos.mockResolvedValue({
    edges: [],
    page_info: { has_next_page: false, end_cursor: 'ph://A1' },
  })

  const page = await createLibrary().listVideos({ pageSize: 1 })

  expect(page.nextCursor).toBeNull()
})

test('copies an iOS video from its decoded path and keeps its extension', async () => {
  CameraRoll.iosGetImageDataById.mockResolvedValue(RESOLVED_ASSET)

  const file = await createLibrary().copyVideo(ASSET, 'uploads')

  expect(fileSystem.copyFile.mock.calls[0][0]).toBe('file:///DCIM/IMG 1.MOV')
  expect(file.path).toMatch(/^uploads\/[\w-]+\.MOV$/)
})

test('copies the original recording of an iOS slow-motion video', async () => {
  const video = await listSlowMotionVideo()
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(async () => ({ width: 1080, height: 1920 }))

  await createLibrary().copyVideo(video, 'uploads')

  expect(fileSystem.copyAssetsVideoIOS.mock.calls[0][0]).toBe('ph://A1')
})

test('does not start to copy a deleted slow-motion video', async () => {
  const video = await listSlowMotionVideo()
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(() => Promise.reject(new Error('No asset')))

  const copy = createLibrary().copyVideo(video, 'uploads')

  await expect(copy).rejects.toThrow('No asset')
  expect(fileSystem.copyAssetsVideoIOS).not.toHaveBeenCalled()
})

test('copies an Android video from its content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  await createLibrary().copyVideo(
    { ...ASSET, id: 'content://media/7' },
    'uploads'
  )

  expect(fileSystem.copyFile.mock.calls[0][0]).toBe('content://media/7')
})

test('reports the iCloud progress of the requested video only', async () => {
  const onProgress = jest.fn()
  CameraRoll.iosGetImageDataById.mockImplementation(async () => {
    progressUpdateEventEmitter.emit('onProgressUpdate', {
      id: 'ph://B2',
      progress: 0.9,
    })
    progressUpdateEventEmitter.emit('onProgressUpdate', {
      id: 'ph://A1',
      progress: 0.4,
    })
    return RESOLVED_ASSET
  })

  await createLibrary().copyVideo(ASSET, 'uploads', { onProgress })

  expect(onProgress.mock.calls).toEqual([[0.4]])
})

test('cancelling does not wait for iCloud', async () => {
  const controller = new AbortController()
  CameraRoll.iosGetImageDataById.mockReturnValue(new Promise(() => {}))
  const copy = createLibrary().copyVideo(ASSET, 'uploads', {
    signal: controller.signal,
  })

  controller.abort()

  await expect(copy).rejects.toThrow(TransferCancelledError)
})

test('a change of the limited selection notifies subscribers', async () => {
  const library = createLibrary()
  const listener = jest.fn()
  library.subscribe(listener)

  await library.selectMoreAssets()

  expect(listener).toHaveBeenCalledTimes(1)
})

test('saves a video by its file URI', async () => {
  await createLibrary().saveVideo('cache/ad.mp4')

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
    'file:///App%20Data/Caches/cache/ad.mp4',
    { type: 'video' }
  )
})
