import { createEmitter } from '@/services/createEmitter'
import type {
  LibraryAsset,
  LibraryPage,
  LibraryPageRequest,
  LibraryVideo,
  PhotoLibraryService,
} from '@/services/types'
import type { FakeFileService } from './fakeFiles'

export interface FakePhotoLibrary extends PhotoLibraryService {
  addVideo: (video?: Partial<LibraryVideo>) => LibraryVideo
  addPhoto: (photo?: Partial<LibraryAsset>) => LibraryAsset
  savedPaths: string[]
}

export function getLibraryPage<Asset>(
  assets: Asset[],
  { cursor, pageSize }: LibraryPageRequest
): LibraryPage<Asset> {
  const startIndex = Number(cursor ?? 0)
  const endIndex = startIndex + pageSize
  return {
    assets: assets.slice(startIndex, endIndex),
    nextCursor: endIndex < assets.length ? String(endIndex) : null,
  }
}

function buildAsset(id: string, extension: string): LibraryAsset {
  return {
    id,
    thumbnailUri: `ph://${id}`,
    fileName: `${id}.${extension}`,
    sizeBytes: 1000,
  }
}

export function createFakePhotoLibrary(
  files: FakeFileService
): FakePhotoLibrary {
  const videos: LibraryVideo[] = []
  const photos: LibraryAsset[] = []
  const savedPaths: string[] = []
  const changes = createEmitter()
  let copyCount = 0

  async function copyAsset(asset: LibraryAsset, directory: string) {
    copyCount += 1
    return files.addFile(
      `${directory}/${copyCount}-${asset.fileName}`,
      asset.sizeBytes ?? undefined
    )
  }

  return {
    savedPaths,
    addVideo: (overrides) => {
      const video = {
        ...buildAsset(`video-${videos.length + 1}`, 'mp4'),
        durationMs: 10_000,
        ...overrides,
      }
      videos.push(video)
      changes.emit()
      return video
    },
    addPhoto: (overrides) => {
      const photo = {
        ...buildAsset(`photo-${photos.length + 1}`, 'jpg'),
        ...overrides,
      }
      photos.push(photo)
      changes.emit()
      return photo
    },
    listVideos: async (request) => getLibraryPage(videos, request),
    listPhotos: async (request) => getLibraryPage(photos, request),
    copyVideo: copyAsset,
    copyPhoto: copyAsset,
    selectMoreAssets: async () => changes.emit(),
    subscribe: changes.subscribe,
    saveVideo: async (path) => void savedPaths.push(path),
  }
}
