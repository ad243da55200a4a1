import { TransferCancelledError } from '@/services/errors'
import type { FileService, LocalFile } from '@/services/types'
import { isWithinPath } from './filePaths'

const DEFAULT_SIZE_BYTES = 1000

export interface FakeFileService extends FileService {
  addFile: (path: string, sizeBytes?: number) => LocalFile
  getPaths: () => string[]
}

/** Tracks paths and sizes. A chunk is a zero-filled `Uint8Array`. */
export function createFakeFiles(): FakeFileService {
  const filesByPath = new Map<string, LocalFile>()

  function addFile(path: string, sizeBytes = DEFAULT_SIZE_BYTES): LocalFile {
    const file = { path, sizeBytes }
    filesByPath.set(path, file)
    return file
  }

  function getFile(path: string): LocalFile {
    const file = filesByPath.get(path)
    if (!file) {
      throw new Error(`No file at ${path}`)
    }
    return file
  }

  return {
    addFile,
    getPaths: () => [...filesByPath.keys()],
    getUri: (path) => `file:///${path}`,
    exists: async (path) => filesByPath.has(path),
    readChunk: async (path, offsetBytes, lengthBytes) =>
      new Uint8Array(
        Math.min(lengthBytes, getFile(path).sizeBytes - offsetBytes)
      ),
    download: async (_url, path, options) => {
      if (options?.signal?.aborted) {
        throw new TransferCancelledError()
      }
      options?.onProgress?.(1)
      return addFile(path)
    },
    move: async (sourcePath, destinationPath) => {
      addFile(destinationPath, getFile(sourcePath).sizeBytes)
      filesByPath.delete(sourcePath)
    },
    remove: async (rootPath) => {
      for (const path of filesByPath.keys()) {
        if (isWithinPath(path, rootPath)) {
          filesByPath.delete(path)
        }
      }
    },
  }
}
