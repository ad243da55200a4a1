import type { LocalFile } from './files'

export interface AudioRecorderProgress {
  elapsedMs: number
  /** From 0 (-60 dBFS or less) to 1 (full scale), linear in decibels. */
  level: number
}

/** Unmount every `VideoPlayer` first: a player owns the iOS audio session. */
export interface AudioRecorderService {
  /** Needs the microphone permission. Calls `onProgress` about every 100 ms. */
  startRecording: (
    onProgress: (progress: AudioRecorderProgress) => void
  ) => Promise<void>
  /** Returns a new file under `cache/`, which the caller moves or removes. */
  stopRecording: () => Promise<LocalFile>
  /** Discards the running recording, if any. */
  cancelRecording: () => Promise<void>
}
