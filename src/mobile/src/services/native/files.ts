import {
  downloadFile,
  type DownloadResultT,
  exists,
  moveFile,
  read,
  stopDownload,
} from '@dr.pogodin/react-native-fs'
import { DownloadStatusError } from '../errors'
import type { FileService, TransferOptions } from '../types'
import {
  createFile,
  createParentDirectory,
  describeFile,
  removePath,
} from './fileWriting'
import {
  createUniquePath,
  getFileUri,
  RECORDINGS_DIRECTORY,
  resolvePath,
} from './paths'
import { runCancellable } from './runCancellable'

const PARTIAL_DOWNLOADS_DIRECTORY = 'cache/downloads'
const PROGRESS_INTERVAL_MS = 100

async function moveToPath(
  sourcePath: string,
  destinationPath: string
): Promise<void> {
  // A missing source must reject before the destination is removed.
  await describeFile(sourcePath)
  await createParentDirectory(destinationPath)
  // iOS does not replace an existing file.
  await removePath(destinationPath)
  await moveFile(resolvePath(sourcePath), resolvePath(destinationPath))
}

function startDownload(
  url: string,
  absolutePath: string,
  { signal, onProgress }: TransferOptions
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.(contentLength > 0 ? bytesWritten / contentLength : 0),
      // After a lost connection, iOS calls this and never settles `promise`.
      resumable: () => reject(new Error('The download lost its connection')),
    })
    const stopJob = () => stopDownload(jobId)
    signal?.addEventListener('abort', stopJob)
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', stopJob))
  })
}

/** Removes the recordings and partial downloads that a killed app left behind. */
export async function removeAbandonedFiles(): Promise<void> {
  await Promise.allSettled(
    [PARTIAL_DOWNLOADS_DIRECTORY, RECORDINGS_DIRECTORY].map(removePath)
  )
}

export const files: FileService = {
  move: moveToPath,
  getUri: getFileUri,
  remove: removePath,
  exists: (path) => exists(resolvePath(path)),

  // React Native's networking decodes a `base64` body to raw bytes natively.
  readChunk: async (path, offsetBytes, lengthBytes) => ({
    base64: await read(resolvePath(path), lengthBytes, offsetBytes, 'base64'),
  }),

  async download(url, path, options = {}) {
    const partialPath = createUniquePath(PARTIAL_DOWNLOADS_DIRECTORY, 'part')
    const { sizeBytes } = await createFile(
      partialPath,
      async (absolutePath) => {
        const { statusCode } = await runCancellable(options.signal, () =>
          startDownload(url, absolutePath, options)
        )
        if (statusCode !== 200) {
          throw new DownloadStatusError(statusCode)
        }
      }
    )
    await moveToPath(partialPath, path)
    return { path, sizeBytes }
  },
}
