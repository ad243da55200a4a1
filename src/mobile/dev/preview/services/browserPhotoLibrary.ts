import type {
  LibraryAsset,
  LibraryPageRequest,
  LibraryVideo,
  PhotoLibraryService,
} from '@/services/types'
import { getLibraryPage } from '../../services/fakePhotoLibrary'
import type { BrowserFileService } from './browserFiles'
import {
  addMediaFiles,
  addMediaItem,
  listMediaItems,
  type MediaItem,
  subscribeToMedia,
} from './mediaCollections'
import { isPhoto } from './probeMedia'
import { loadSampleClips } from './sampleClips'

async function listLibraryItems(): Promise<MediaItem[]> {
  const collections = await Promise.all([
    listMediaItems('added'),
    listMediaItems('saved'),
    loadSampleClips(),
  ])
  return collections.flat()
}

function convertToAsset(item: MediaItem): LibraryVideo {
  const { id, fileName, thumbnailUri, durationMs, blob } = item
  return { id, fileName, thumbnailUri, durationMs, sizeBytes: blob.size }
}

async function listAssets(
  request: LibraryPageRequest,
  isIncluded: (blob: Blob) => boolean
) {
  const items = await listLibraryItems()
  const assets = items
    .filter(({ blob }) => isIncluded(blob))
    .map(convertToAsset)
  return getLibraryPage(assets, request)
}

async function openFilePicker(): Promise<void> {
  const input = document.createElement('input')
  input.type = 'file'
  input.multiple = true
  input.onchange = () => addMediaFiles('added', [...(input.files ?? [])])
  input.click()
}

export function createBrowserPhotoLibrary(
  files: BrowserFileService
): PhotoLibraryService {
  async function copyAsset(asset: LibraryAsset, directory: string) {
    const item = (await listLibraryItems()).find(({ id }) => id === asset.id)
    if (!item) {
      throw new Error(`No library asset with id ${asset.id}`)
    }
    return files.addBlob(directory, item.blob)
  }

  return {
    listVideos: (request) => listAssets(request, (blob) => !isPhoto(blob)),
    listPhotos: (request) => listAssets(request, isPhoto),
    copyVideo: copyAsset,
    copyPhoto: copyAsset,
    selectMoreAssets: openFilePicker,
    subscribe: subscribeToMedia,
    saveVideo: (path) =>
      addMediaItem('saved', files.getBlob(path), 'hookline-ad.mp4'),
  }
}

/** Adds files that are dropped on this document to the photo library. */
export function acceptDroppedFiles(): void {
  window.addEventListener('dragover', (event) => event.preventDefault())
  window.addEventListener('drop', (event) => {
    event.preventDefault()
    void addMediaFiles('added', [...(event.dataTransfer?.files ?? [])])
  })
}
