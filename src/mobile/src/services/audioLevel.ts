const FLOOR_DBFS = -60

/** Maps a level in dBFS to `AudioRecorderProgress.level`. */
export function normalizeAudioLevel(levelDbfs: number): number {
  return Math.min(1, Math.max(0, 1 - levelDbfs / FLOOR_DBFS))
}
