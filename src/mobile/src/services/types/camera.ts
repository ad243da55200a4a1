import type { Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import type { LocalFile } from './files'

export type CameraPosition = 'back' | 'front'

export interface CameraCapabilities {
  resolution: '1440p' | '1080p'
  hasTorch: boolean
  canFlip: boolean
}

export interface CameraHandle {
  /**
   * Records with sound. Resolves to a new file under `cache/` when
   * `stopRecording`, `maxDurationMs` or an interruption ends the recording.
   */
  recordVideo: (options: {
    maxDurationMs: number
    onStart: () => void
  }) => Promise<LocalFile>
  stopRecording: () => Promise<void>
  /** `point` is in the camera view's coordinates. */
  focusAt: (point: { x: number; y: number }) => Promise<void>
}

/** Needs the camera and microphone permissions before it is mounted. */
export interface CameraProps {
  ref?: Ref<CameraHandle>
  position: CameraPosition
  isActive: boolean
  isTorchOn: boolean
  style?: StyleProp<ViewStyle>
  onReady: (capabilities: CameraCapabilities) => void
  /** A call or another app took the camera or the microphone. */
  onInterruption: () => void
  onError: (error: Error) => void
}
