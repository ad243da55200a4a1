import { clamp } from 'es-toolkit'

const FLOOR_DBFS = -60

/** Maps a level in dBFS to `AudioRecorderProgress.level`. */
export function normalizeAudioLevel(levelDbfs: number): number {
  return clamp(1 - levelDbfs / FLOOR_DBFS, 0, 1)
}
