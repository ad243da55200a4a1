import { copyAssetsVideoIOS, copyFile } from '@dr.pogodin/react-native-fs'
import {
  CameraRoll,
  type PhotoIdentifier,
  progressUpdateEventEmitter,
} from '@react-native-camera-roll/camera-roll'
import { Image, Platform } from 'react-native'
import { openPhotoPicker } from 'react-native-permissions'
import { createEmitter } from '../createEmitter'
import type {
  AppStateService,
  LibraryAsset,
  LibraryPage,
  LibraryPageRequest,
  LibraryVideo,
  LocalFile,
  PermissionService,
  PhotoLibraryService,
  TransferOptions,
} from '../types'
import { createFile, translateWriteError } from './fileWriting'
import { createUniquePath, getFileUri } from './paths'
import { runCancellable } from './runCancellable'

const JPEG_QUALITY = 0.9
// Part of the id, because the upload queue stores the id and copies later.
const SLOW_MOTION_ID_SUFFIX = '#slow-motion'

function convertToAsset({
  node: { image, subTypes },
}: PhotoIdentifier): LibraryVideo {
  const isSlowMotion =
    Platform.OS === 'ios' && subTypes.includes('VideoHighFrameRate')
  return {
    id: isSlowMotion ? image.uri + SLOW_MOTION_ID_SUFFIX : image.uri,
    // `Image` draws a frame of a `ph://` or `content://` video.
    thumbnailUri: image.uri,
    fileName: image.filename,
    sizeBytes: image.fileSize || null,
    durationMs:
      image.playableDuration === null
        ? null
        : Math.round(image.playableDuration * 1000),
  }
}

async function listAssets(
  assetType: 'Videos' | 'Photos',
  { pageSize, cursor }: LibraryPageRequest
): Promise<LibraryPage<LibraryVideo>> {
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    assetType,
    first: pageSize,
    after: cursor ?? undefined,
    include: ['filename', 'fileSize', 'playableDuration'],
  })
  return {
    assets: edges.map(convertToAsset),
    nextCursor: pageInfo.has_next_page ? (pageInfo.end_cursor ?? null) : null,
  }
}

/** Returns the path of a `ph://` asset, after downloading it from iCloud if needed. */
async function resolveIosAssetPath(
  assetId: string,
  { signal, onProgress }: TransferOptions
): Promise<string> {
  const subscription = progressUpdateEventEmitter.addListener(
    'onProgressUpdate',
    (event) => {
      const { id, progress } = event as { id: string; progress: number }
      if (id === assetId) {
        onProgress?.(progress)
      }
    }
  )
  try {
    const { node } = await runCancellable(signal, () =>
      CameraRoll.iosGetImageDataById(assetId, {
        convertHeicImages: true,
        quality: JPEG_QUALITY,
      })
    )
    if (!node.image.filepath) {
      throw new Error(`Asset ${assetId} has no filepath`)
    }
    // PhotoKit returns a percent-encoded URL, which may end in a fragment.
    return decodeURIComponent(node.image.filepath.split('#')[0])
  } finally {
    subscription.remove()
  }
}

/**
 * Copies the original recording, which plays at normal speed. PhotoKit's slowed
 * version is an `AVComposition`, on which `iosGetImageDataById` crashes.
 */
function copySlowMotionVideo(
  assetId: string,
  directory: string,
  { signal }: TransferOptions
): Promise<LocalFile> {
  const uri = assetId.replace(SLOW_MOTION_ID_SUFFIX, '')
  return createFile(createUniquePath(directory, 'mov'), (absolutePath) =>
    runCancellable(signal, async () => {
      // This rejects for a deleted asset, for which the copy would never settle.
      await Image.getSize(uri)
      await copyAssetsVideoIOS(uri, absolutePath)
    })
  )
}

async function copyAsset(
  asset: LibraryAsset,
  directory: string,
  options: TransferOptions = {}
): Promise<LocalFile> {
  if (asset.id.endsWith(SLOW_MOTION_ID_SUFFIX)) {
    return copySlowMotionVideo(asset.id, directory, options)
  }
  const isIos = Platform.OS === 'ios'
  const source = isIos ? await resolveIosAssetPath(asset.id, options) : asset.id
  // AVPlayer detects the container from the extension. Android reads the content.
  const extension = isIos ? source.slice(source.lastIndexOf('.') + 1) : 'media'
  return createFile(createUniquePath(directory, extension), (absolutePath) =>
    runCancellable(options.signal, () => copyFile(source, absolutePath))
  )
}

export function createPhotoLibrary(
  permissions: PermissionService,
  appState: AppStateService
): PhotoLibraryService {
  const changes = createEmitter()
  appState.subscribe((isForeground) => {
    if (isForeground) {
      changes.emit()
    }
  })

  return {
    listVideos: (request) => listAssets('Videos', request),
    listPhotos: (request) => listAssets('Photos', request),
    copyVideo: copyAsset,
    copyPhoto: copyAsset,
    subscribe: changes.subscribe,

    async selectMoreAssets() {
      // Android shows its picker when the permission is requested again.
      await (Platform.OS === 'ios'
        ? openPhotoPicker()
        : permissions.request('photoLibrary'))
      changes.emit()
    },

    async saveVideo(path) {
      try {
        await CameraRoll.saveAsset(getFileUri(path), { type: 'video' })
      } catch (error) {
        throw translateWriteError(error)
      }
    },
  }
}
