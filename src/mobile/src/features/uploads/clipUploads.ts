import { v4 as createUuid } from 'uuid'
import { ignoreNotFound } from '@/api/ApiError'
import { cancelUpload, createClip, getClip } from '@/api/generated/endpoints'
import type { Clip } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { getAccountDirectory } from '@/features/auth/accountDirectories'
import { cacheClip } from '@/features/clips/clipCache'
import type {
  FileService,
  LibraryAsset,
  LibraryVideo,
  LocalFile,
  PhotoLibraryService,
} from '@/services/types'
import { uploadFile } from './uploadFile'
import { createRateRecorder } from './uploadRateStore'
import {
  addUpload,
  type ClipUpload,
  removeUpload,
  updateUpload,
} from './uploadStore'

export type Recording = { file: LocalFile; durationMs: number; label?: string }
export type UncopiedUpload = ClipUpload & { asset: LibraryAsset }
export type CopiedUpload = ClipUpload & { file: LocalFile }

function getUploadDirectory(clipId: string): string {
  return `${getAccountDirectory()}/uploads/${clipId}`
}

/** Queues a video of the photo library and returns the id of its clip. */
export function queueImportedClip(
  productId: string,
  { durationMs, ...asset }: LibraryVideo
): string {
  const clipId = createUuid()
  addUpload({ clipId, productId, label: '', durationMs, asset, file: null })
  return clipId
}

/** Moves a recording out of the cache, queues it and returns the id of its clip. */
export async function queueRecordedClip(
  files: FileService,
  productId: string,
  { file, durationMs, label = '' }: Recording
): Promise<string> {
  const clipId = createUuid()
  const path = `${getUploadDirectory(clipId)}/${file.path.split('/').pop()}`
  await files.move(file.path, path)
  addUpload({
    clipId,
    productId,
    label,
    durationMs,
    asset: null,
    file: { ...file, path },
  })
  return clipId
}

export async function copyClipFile(
  photoLibrary: PhotoLibraryService,
  { clipId, asset }: UncopiedUpload,
  signal: AbortSignal
): Promise<void> {
  const file = await photoLibrary.copyVideo(asset, getUploadDirectory(clipId), {
    signal,
    onProgress: (copyProgress) => updateUpload(clipId, { copyProgress }),
  })
  // The server opens no upload for an empty file, so it cannot return `not_video`.
  const errorCode = file.sizeBytes === 0 ? 'not_video' : null
  updateUpload(clipId, { file, errorCode })
}

/** Sends the clip, and removes its local file only once the server has it. */
export async function sendClipUpload(
  files: FileService,
  upload: CopiedUpload,
  signal: AbortSignal
): Promise<void> {
  const { clipId, file, sentBytes } = upload
  // An earlier attempt may have created the clip and lost the response.
  const existingClip =
    sentBytes === file.sizeBytes
      ? await getClip(clipId, { signal }).catch(ignoreNotFound)
      : null
  const clip = existingClip ?? (await uploadClip(files, upload, signal))
  cacheClip(clip)
  await files.remove(getUploadDirectory(clipId))
  removeUpload(clipId)
  void invalidateUrls('/clips', '/products', '/account')
}

async function uploadClip(
  files: FileService,
  upload: CopiedUpload,
  signal: AbortSignal
): Promise<Clip> {
  const recordRate = createRateRecorder()
  const uploadId = await uploadFile({
    ...upload.file,
    files,
    kind: 'clip',
    uploadId: upload.uploadId,
    signal,
    onProgress: (progress) => {
      recordRate(progress.sentBytes)
      updateUpload(upload.clipId, progress)
    },
  })
  return createClip(
    {
      id: upload.clipId,
      upload_id: uploadId,
      product_id: upload.productId,
      source: upload.asset ? 'imported' : 'recorded',
      label: upload.label,
    },
    { signal }
  )
}

export function retryClipUpload(clipId: string): void {
  updateUpload(clipId, { errorCode: null })
}

export async function cancelClipUpload(
  files: FileService,
  { clipId, uploadId }: ClipUpload
): Promise<void> {
  removeUpload(clipId)
  // If the request fails, the server removes the upload when it expires.
  await Promise.allSettled([
    files.remove(getUploadDirectory(clipId)),
    uploadId && cancelUpload(uploadId),
  ])
}
