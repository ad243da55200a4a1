import type { CameraPosition } from '@/services/types'
import { captureStream, closeStream, type StopCapture } from './captureSource'
import { listMediaItems } from './mediaCollections'
import { loadSampleClips } from './sampleClips'

export interface CameraSource {
  attach: (video: HTMLVideoElement) => void
  startCapture: () => StopCapture
  close: () => void
}

/** Loops `blob` in the viewfinder. Every recording is the whole file. */
function createFileSource(blob: Blob): CameraSource {
  const uri = URL.createObjectURL(blob)
  return {
    attach: (video) => {
      video.srcObject = null
      video.src = uri
    },
    startCapture: () => async () => blob,
    close: () => URL.revokeObjectURL(uri),
  }
}

function createStreamSource(stream: MediaStream): CameraSource {
  return {
    attach: (video) => {
      video.srcObject = stream
    },
    startCapture: () => captureStream(stream),
    close: () => closeStream(stream),
  }
}

/** Prefers the panel's file, then the computer's camera, then a sample clip. */
export async function openCameraSource(
  position: CameraPosition
): Promise<CameraSource> {
  const [suppliedItem] = await listMediaItems('cameraInput')
  if (suppliedItem) {
    return createFileSource(suppliedItem.blob)
  }
  try {
    const facingMode = position === 'back' ? 'environment' : 'user'
    return createStreamSource(
      await navigator.mediaDevices.getUserMedia({
        audio: true,
        video: { facingMode, width: 1920, height: 1080 },
      })
    )
  } catch {
    const [backClip, frontClip] = await loadSampleClips()
    return createFileSource((position === 'back' ? backClip : frontClip).blob)
  }
}
