import axios, { isAxiosError, isCancel } from 'axios'
import { createStore, del, entries, set } from 'idb-keyval'
import {
  DiskFullError,
  DownloadStatusError,
  TransferCancelledError,
} from '@/services/errors'
import type { FileService, LocalFile, TransferOptions } from '@/services/types'
import { isWithinPath } from '../../services/filePaths'
import { usePhoneSettings } from '../previewStore'
import { simulateNetwork } from './browserNetwork'

export interface BrowserFileService extends FileService {
  getBlob: (path: string) => Blob
  /** Writes `blob` to a new file in `directory`. */
  addBlob: (directory: string, blob: Blob) => Promise<LocalFile>
}

async function downloadBlob(
  url: string,
  { signal, onProgress }: TransferOptions = {}
): Promise<Blob> {
  try {
    const response = await axios.get<Blob>(url, {
      adapter: simulateNetwork(axios.getAdapter('xhr')),
      responseType: 'blob',
      signal,
      onDownloadProgress: (event) => onProgress?.(event.progress ?? 0),
    })
    return response.data
  } catch (error) {
    if (isCancel(error)) {
      throw new TransferCancelledError()
    }
    if (isAxiosError(error) && error.response) {
      throw new DownloadStatusError(error.response.status)
    }
    throw error
  }
}

/** Keeps files in IndexedDB. Their handles load up front, so `getUri` is synchronous. */
export async function loadBrowserFiles(): Promise<BrowserFileService> {
  const store = createStore('hookline-files', 'files')
  const filesByPath = new Map<string, { blob: Blob; uri: string }>()

  function indexBlob(path: string, blob: Blob): void {
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) })
  }

  function getBlob(path: string): Blob {
    const file = filesByPath.get(path)
    if (!file) {
      throw new Error(`No file at ${path}`)
    }
    return file.blob
  }

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store)
    indexBlob(path, blob)
  }

  async function writeBlob(path: string, blob: Blob): Promise<LocalFile> {
    if (usePhoneSettings.getState().isDiskFull) {
      throw new DiskFullError()
    }
    await storeBlob(path, blob)
    return { path, sizeBytes: blob.size }
  }

  async function removePath(rootPath: string): Promise<void> {
    for (const [path, { uri }] of filesByPath) {
      if (isWithinPath(path, rootPath)) {
        filesByPath.delete(path)
        URL.revokeObjectURL(uri)
        await del(path, store)
      }
    }
  }

  for (const [path, blob] of await entries<string, Blob>(store)) {
    indexBlob(path, blob)
  }

  return {
    getBlob,
    remove: removePath,
    addBlob: (directory, blob) =>
      writeBlob(`${directory}/${crypto.randomUUID()}`, blob),
    getUri: (path) => filesByPath.get(path)?.uri ?? `blob:${path}`,
    exists: async (path) => filesByPath.has(path),
    readChunk: async (path, offsetBytes, lengthBytes) =>
      getBlob(path).slice(offsetBytes, offsetBytes + lengthBytes),
    download: async (url, path, options) =>
      writeBlob(path, await downloadBlob(url, options)),
    move: async (sourcePath, destinationPath) => {
      await storeBlob(destinationPath, getBlob(sourcePath))
      await removePath(sourcePath)
    },
  }
}
