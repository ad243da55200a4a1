import { uniq } from 'es-toolkit'
import type { Take } from '@/api/generated/model'
import { FRAME_RATE } from './frames'
import type { Timeline } from './types'

const ESTIMATED_WORD_DURATION_MS = 400

export function findTake(
  takes: readonly Take[],
  text: string,
  voiceId: string
): Take | undefined {
  return takes.find((take) => take.text === text && take.voice_id === voiceId)
}

/** Rounds up, so that consecutive takes never overlap. Estimates without a `take`. */
export function countLineFrames(text: string, take: Take | undefined): number {
  const durationMs =
    take?.duration_ms ?? text.split(' ').length * ESTIMATED_WORD_DURATION_MS
  return Math.ceil((durationMs * FRAME_RATE) / 1000)
}

/** Counts the takes that the server must make, and charge for, to speak `timeline`. */
export function countMissingTakes(
  timeline: Timeline,
  takes: readonly Take[]
): number {
  return uniq(timeline.voice_lines.map((line) => line.text)).filter(
    (text) => !findTake(takes, text, timeline.voice_id)
  ).length
}
