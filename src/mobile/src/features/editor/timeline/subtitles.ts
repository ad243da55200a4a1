import { areOverlapping, convertMsToFrames } from './frames'
import type { Schedule } from './schedule'
import type { FrameRange } from './types'
import { splitTokens } from './words'

export type ScheduledCue = FrameRange & {
  words: string[]
  wordStartFrames: number[]
}

/** Whether words of the overlay make up over half of the cue's letters and digits. */
function isRepeatingOverlay(cue: ScheduledCue, overlayText: string): boolean {
  const overlayTokens = splitTokens(overlayText)
  const cueTokens = splitTokens(cue.words.join(' '))
  const repeatedTokens = cueTokens.filter((token) =>
    overlayTokens.includes(token)
  )
  return 2 * repeatedTokens.join('').length > cueTokens.join('').length
}

/** Returns, in order, the cues that show when subtitles are on. */
export function scheduleCues(schedule: Schedule): ScheduledCue[] {
  const cues = schedule.lines.flatMap(({ line, startFrame }) =>
    (line.take?.cues ?? []).map((cue) => ({
      startFrame: startFrame + convertMsToFrames(cue.start_ms),
      endFrame: startFrame + convertMsToFrames(cue.end_ms),
      words: cue.words.map((word) => word.text),
      wordStartFrames: cue.words.map(
        (word) => startFrame + convertMsToFrames(word.start_ms)
      ),
    }))
  )
  return cues.filter(
    (cue) =>
      !schedule.segments.some(
        (scheduled) =>
          areOverlapping(scheduled, cue) &&
          isRepeatingOverlay(cue, scheduled.segment.overlay_text ?? '')
      )
  )
}
