import type { TransferOptions } from './common'

export interface LocalFile {
  /** Relative to app storage, so it stays valid when the iOS container moves. */
  path: string
  sizeBytes: number
}

/** An opaque request body. Pass it to axios as `data` with `transformRequest: []`. */
export type ChunkBody = object

/**
 * App storage. Every path is relative. Paths under `cache/` are in the system's
 * cache directory, which the system may purge. Writes create missing parent
 * directories, replace an existing file and reject with `DiskFullError` when
 * the disk is full.
 */
export interface FileService {
  /** Returns a URI for `Image` and `VideoPlayer`. It must not be persisted. */
  getUri: (path: string) => string
  exists: (path: string) => Promise<boolean>
  /** Reads only the given range, which must end within the file. */
  readChunk: (
    path: string,
    offsetBytes: number,
    lengthBytes: number
  ) => Promise<ChunkBody>
  /** The file appears at `path` only when the download is complete. */
  download: (
    url: string,
    path: string,
    options?: TransferOptions
  ) => Promise<LocalFile>
  move: (sourcePath: string, destinationPath: string) => Promise<void>
  /** Removes a file or a directory tree. An absent path is not an error. */
  remove: (path: string) => Promise<void>
}
