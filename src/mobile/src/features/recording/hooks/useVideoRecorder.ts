import { type RefObject, useRef, useState } from 'react'
import type { Recording } from '@/features/uploads/clipUploads'
import type { CameraHandle } from '@/services/types'

export type RecorderState =
  { status: 'idle' | 'starting' } | { status: 'recording'; startTimeMs: number }

/** Drives the camera through one recording at a time and measures its length. */
export function useVideoRecorder(cameraRef: RefObject<CameraHandle | null>) {
  const [state, setState] = useState<RecorderState>({ status: 'idle' })
  // React clears `cameraRef` on unmount, when the recording must still be stopped.
  const activeCameraRef = useRef<CameraHandle>(null)
  const stopTimeMsRef = useRef<number>(null)

  async function recordVideo(maxDurationMs: number): Promise<Recording> {
    const camera = cameraRef.current
    if (!camera) {
      throw new Error('recordVideo was called before the camera was mounted')
    }
    activeCameraRef.current = camera
    stopTimeMsRef.current = null
    setState({ status: 'starting' })
    let startTimeMs = Date.now()
    try {
      const file = await camera.recordVideo({
        maxDurationMs,
        onStart: () => {
          startTimeMs = Date.now()
          setState({ status: 'recording', startTimeMs })
          if (stopTimeMsRef.current !== null) {
            void camera.stopRecording()
          }
        },
      })
      // In the background, the file may arrive long after the stop.
      const stopTimeMs = stopTimeMsRef.current ?? Date.now()
      return {
        file,
        durationMs: Math.min(stopTimeMs - startTimeMs, maxDurationMs),
      }
    } finally {
      activeCameraRef.current = null
      setState({ status: 'idle' })
    }
  }

  function stopRecording(): void {
    stopTimeMsRef.current ??= Date.now()
    void activeCameraRef.current?.stopRecording()
  }

  return { state, recordVideo, stopRecording }
}
