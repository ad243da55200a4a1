import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { sumBy } from 'es-toolkit'
import { i18n } from '@/i18n'
import type { ClipUpload } from '../uploadStore'

const BYTES_PER_MEGABYTE = 1024 * 1024
const INVALID_FILE_CODES = ['not_video', 'too_short', 'too_long', 'too_large']

function getSizeBytes({ file, asset }: ClipUpload): number {
  return file?.sizeBytes ?? asset?.sizeBytes ?? 0
}

/** Sums `uploads`. `progress` is the sent fraction, from 0 to 1. */
export function measureUploads(uploads: ClipUpload[]): {
  sizeBytes: number
  remainingBytes: number
  progress: number
} {
  const sizeBytes = sumBy(uploads, getSizeBytes)
  const sentBytes = sumBy(uploads, (upload) => upload.sentBytes)
  return {
    sizeBytes,
    remainingBytes: sizeBytes - sentBytes,
    progress: sizeBytes > 0 ? sentBytes / sizeBytes : 0,
  }
}

/** Whether the upload failed for a reason other than the file itself. */
export function canRetryUpload({ errorCode }: ClipUpload): boolean {
  return errorCode !== null && !INVALID_FILE_CODES.includes(errorCode)
}

/** Formats as "12 MB left, about 2 minutes". The time needs `bytesPerSec`. */
export function formatRemainingTransfer(
  remainingBytes: number,
  bytesPerSec: number | null
): string {
  if (remainingBytes === 0) {
    return i18n.t('uploads:almostDone')
  }
  const megabytes = Math.ceil(remainingBytes / BYTES_PER_MEGABYTE)
  if (bytesPerSec === null) {
    return i18n.t('uploads:remainingSize', { megabytes })
  }
  const remainingMs = Math.max(1, remainingBytes / bytesPerSec) * 1000
  const time = formatDistanceStrict(remainingMs, 0)
  return i18n.t('uploads:remainingSizeAndTime', { megabytes, time })
}

/** Names the stage of an upload that has not failed, as in "Uploading 64%". */
export function formatUploadStage(
  upload: ClipUpload,
  isOnline: boolean
): string {
  if (!upload.file) {
    const percent = Math.floor(upload.copyProgress * 100)
    return percent > 0
      ? i18n.t('uploads:stage.downloading', { percent })
      : i18n.t('uploads:stage.preparing')
  }
  if (!isOnline || !upload.uploadId) {
    return i18n.t('uploads:stage.waiting')
  }
  const percent = Math.floor(measureUploads([upload]).progress * 100)
  return i18n.t('uploads:stage.uploading', { percent })
}
