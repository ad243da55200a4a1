import { hasErrorCode, ignoreNotFound } from '@/api/ApiError'
import {
  completeUpload,
  createUpload,
  getUpload,
  sendUploadChunk,
} from '@/api/generated/endpoints'
import type { Upload, UploadKind } from '@/api/generated/model'
import type { FileService, LocalFile } from '@/services/types'

const CHUNK_SIZE_BYTES = 1024 * 1024
const CHUNK_TIMEOUT_MS = 120_000

export type UploadProgress = { uploadId: string; sentBytes: number }

type UploadFileOptions = LocalFile & {
  files: FileService
  kind: UploadKind
  /** The id from an earlier attempt, to resume at the server's offset. */
  uploadId?: string | null
  signal?: AbortSignal
  /** Called once the upload is open, and after each confirmed chunk. */
  onProgress?: (progress: UploadProgress) => void
}

/**
 * Sends the file at `path` and returns the id of the completed upload. Holds
 * one chunk in memory at a time.
 */
export async function uploadFile(options: UploadFileOptions): Promise<string> {
  const { sizeBytes, signal, onProgress } = options
  let upload = await openUpload(options)
  onProgress?.({ uploadId: upload.id, sentBytes: upload.offset_bytes })
  while (upload.offset_bytes < sizeBytes) {
    upload = await sendNextChunk(upload, options)
    onProgress?.({ uploadId: upload.id, sentBytes: upload.offset_bytes })
  }
  await completeUpload(upload.id, { signal })
  return upload.id
}

/** Returns the upload with `uploadId`, or a new one if that has expired. */
async function openUpload({
  uploadId,
  kind,
  sizeBytes,
  signal,
}: UploadFileOptions): Promise<Upload> {
  const existingUpload = uploadId
    ? await getUpload(uploadId, { signal }).catch(ignoreNotFound)
    : null
  return (
    existingUpload ?? createUpload({ kind, size_bytes: sizeBytes }, { signal })
  )
}

async function sendNextChunk(
  { id, offset_bytes }: Upload,
  options: UploadFileOptions
): Promise<Upload> {
  const { files, path, sizeBytes, signal } = options
  const lengthBytes = Math.min(CHUNK_SIZE_BYTES, sizeBytes - offset_bytes)
  const chunk = await files.readChunk(path, offset_bytes, lengthBytes)
  try {
    return await sendUploadChunk(id, { offset_bytes }, chunk as Blob, {
      signal,
      timeout: CHUNK_TIMEOUT_MS,
      transformRequest: [],
    })
  } catch (error) {
    // A late chunk of an aborted attempt moves the offset, and an upload can
    // expire while the app is suspended.
    if (
      hasErrorCode(error, 'offset_mismatch') ||
      hasErrorCode(error, 'not_found')
    ) {
      return openUpload({ ...options, uploadId: id })
    }
    throw error
  }
}
