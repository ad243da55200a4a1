import { useIsOnline } from '@/api/connectivity'
import { useBackgroundTask } from '@/api/useBackgroundTask'
import { useServices } from '@/services/ServicesContext'
import { useKeepAwake } from '@/services/useKeepAwake'
import {
  type CopiedUpload,
  copyClipFile,
  sendClipUpload,
  type UncopiedUpload,
} from '../clipUploads'
import { type ClipUpload, updateUpload, useUploads } from '../uploadStore'

function getClipId(upload: ClipUpload): string {
  return upload.clipId
}

function markUploadFailed(upload: ClipUpload, errorCode: string): void {
  updateUpload(upload.clipId, { errorCode })
}

/**
 * Copies queued clips into app storage and uploads them, oldest first. Clips of
 * `unsentProductIds` wait, because the server may not know their product yet.
 */
export function useUploadQueue(unsentProductIds: string[]): void {
  const { files, photoLibrary } = useServices()
  const uploads = useUploads().filter((upload) => !upload.errorCode)

  // A locked screen would suspend the app, and the upload with it.
  useKeepAwake(useIsOnline() && uploads.length > 0)

  useBackgroundTask({
    item: uploads.find((upload): upload is UncopiedUpload => !upload.file),
    getKey: getClipId,
    processItem: (upload, signal) => copyClipFile(photoLibrary, upload, signal),
    onFailure: markUploadFailed,
    requiresNetwork: false,
  })

  useBackgroundTask({
    item: uploads.find(
      (upload): upload is CopiedUpload =>
        upload.file !== null && !unsentProductIds.includes(upload.productId)
    ),
    getKey: getClipId,
    processItem: (upload, signal) => sendClipUpload(files, upload, signal),
    onFailure: markUploadFailed,
  })
}
