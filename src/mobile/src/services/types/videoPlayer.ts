import type { Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export interface VideoPlayerHandle {
  /** Seeks to the exact frame. Has no effect before `onReady`. */
  seek: (positionMs: number) => void
}

/** A player without controls that ignores touches. It also plays audio files. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>
  /** A URL or a `FileService.getUri` result. Changing it reloads the player. */
  uri: string
  isPaused: boolean
  isLooping?: boolean
  isMuted?: boolean
  /** Playback speed, with the pitch preserved. The default is 1. */
  rate?: number
  /** From 0 to 1. The default is 1. */
  volume?: number
  /** The default is `cover`. */
  resizeMode?: 'cover' | 'contain' | 'stretch'
  /** The period of `onProgress` during playback. The default is 100. */
  progressIntervalMs?: number
  /** Omit it for audio: the player then takes no space. */
  style?: StyleProp<ViewStyle>
  testID?: string
  onReady?: (media: { durationMs: number }) => void
  onProgress?: (positionMs: number) => void
  onSeeked?: () => void
  /** Not called while `isLooping`. Seek before playing again. */
  onEnd?: () => void
  onError?: (error: Error) => void
}
