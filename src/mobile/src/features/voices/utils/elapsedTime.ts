import { formatClockTime } from '@/utils/formatTime'

/** Rounds down, so that a recording of 29.6 s never reads as the required 0:30. */
export function formatElapsedTime(elapsedMs: number): string {
  return formatClockTime(Math.floor(elapsedMs / 1000) * 1000)
}
