// The recorder reports ten levels a second, from 0 (-60 dBFS) to 1 (full scale).
const LOUDNESS_LEVEL_COUNT = 15
const MIN_GOOD_LEVEL = 0.35
const CLIPPING_LEVEL = 0.99

export type Loudness = 'quiet' | 'good' | 'loud'

/** Classifies the peak of the newest `levels`. Returns null until there are enough. */
export function classifyLoudness(levels: number[]): Loudness | null {
  if (levels.length < LOUDNESS_LEVEL_COUNT) {
    return null
  }
  const peakLevel = Math.max(...levels.slice(-LOUDNESS_LEVEL_COUNT))
  if (peakLevel >= CLIPPING_LEVEL) {
    return 'loud'
  }
  return peakLevel < MIN_GOOD_LEVEL ? 'quiet' : 'good'
}

/** Returns `count` levels: the newest ones end at `progress`, and silence surrounds them. */
export function getMeterLevels(
  levels: number[],
  progress: number,
  count: number
): number[] {
  const firstIndex = levels.length - Math.round(progress * count)
  return Array.from(
    { length: count },
    (_, index) => levels[firstIndex + index] ?? 0
  )
}

/** A speech-like shape for artwork and playback indicators. */
export const DECORATIVE_LEVELS = Array.from(
  { length: 67 },
  (_, index) =>
    0.12 + 0.88 * Math.abs(Math.sin(index * 1.7) * Math.cos(index * 0.37))
)

/** Levels are in decibels, which would draw speech as a nearly flat block. */
export function getBarHeight(level: number): number {
  return level ** 3
}
