import type { TransferOptions, Unsubscribe } from './common'
import type { LocalFile } from './files'

export interface LibraryAsset {
  id: string
  /** A URI for `Image`; null when the library cannot draw the asset. */
  thumbnailUri: string | null
  fileName: string | null
  sizeBytes: number | null
}

export interface LibraryVideo extends LibraryAsset {
  /** Null when unknown. Android truncates it to whole seconds. */
  durationMs: number | null
}

export interface LibraryPageRequest {
  pageSize: number
  cursor?: string | null
}

export interface LibraryPage<Asset> {
  /** Newest first. */
  assets: Asset[]
  nextCursor: string | null
}

export interface PhotoLibraryService {
  listVideos: (
    request: LibraryPageRequest
  ) => Promise<LibraryPage<LibraryVideo>>
  listPhotos: (
    request: LibraryPageRequest
  ) => Promise<LibraryPage<LibraryAsset>>
  /**
   * Copies `video` to a new file in `directory` of app storage. `onProgress`
   * reports the iCloud download, if one is needed.
   */
  copyVideo: (
    video: LibraryAsset,
    directory: string,
    options?: TransferOptions
  ) => Promise<LocalFile>
  /** Copies `photo` to a new file in `directory` of app storage. */
  copyPhoto: (photo: LibraryAsset, directory: string) => Promise<LocalFile>
  /** Under limited access, lets the user change which items the app sees. */
  selectMoreAssets: () => Promise<void>
  /** Calls `listener` when the visible items may have changed. */
  subscribe: (listener: () => void) => Unsubscribe
  /** Adds the `.mp4` file at `path` of app storage to the library. */
  saveVideo: (path: string) => Promise<void>
}
