import type { Limits } from '@/api/generated/model'
import type { LibraryVideo } from '@/services/types'

/** Returns the limit that `video` violates. The server checks what is unknown here. */
export function findViolatedLimit(
  { durationMs, sizeBytes }: Pick<LibraryVideo, 'durationMs' | 'sizeBytes'>,
  limits: Limits
): 'too_short' | 'too_long' | 'too_large' | null {
  if (durationMs !== null && durationMs < limits.clip_min_duration_ms) {
    return 'too_short'
  }
  if (durationMs !== null && durationMs > limits.clip_max_duration_ms) {
    return 'too_long'
  }
  return (sizeBytes ?? 0) > limits.clip_max_size_bytes ? 'too_large' : null
}

/** Returns the clip limits in the units that the user reads. */
export function getDisplayLimits(limits: Limits) {
  return {
    minSeconds: limits.clip_min_duration_ms / 1000,
    maxMinutes: Math.round(limits.clip_max_duration_ms / 60_000),
    maxGigabytes: Math.round(limits.clip_max_size_bytes / 1024 ** 3),
  }
}
