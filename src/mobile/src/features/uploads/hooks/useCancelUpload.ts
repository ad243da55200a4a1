import { useState } from 'react'
import { useServices } from '@/services/ServicesContext'
import { cancelClipUpload } from '../clipUploads'
import { type ClipUpload, useUploads } from '../uploadStore'

/**
 * Cancels an import at once. A recording exists nowhere else, so it is first
 * confirmed in a `DeleteRecordingSheet` that takes `sheetProps`.
 */
export function useCancelUpload(onCancelled: (clipId: string) => void) {
  const { files } = useServices()
  const [recordedClipId, setRecordedClipId] = useState<string | null>(null)
  const recording = useUploads().find(({ clipId }) => clipId === recordedClipId)

  function cancelUpload(upload: ClipUpload): void {
    onCancelled(upload.clipId)
    void cancelClipUpload(files, upload)
  }

  return {
    requestCancellation: (upload: ClipUpload) =>
      upload.asset ? cancelUpload(upload) : setRecordedClipId(upload.clipId),
    sheetProps: {
      isVisible: recording !== undefined,
      onConfirm: () => recording && cancelUpload(recording),
      onClose: () => setRecordedClipId(null),
    },
  }
}
