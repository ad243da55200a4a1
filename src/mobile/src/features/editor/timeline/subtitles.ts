import { areOverlapping, convertMsToFrames } from './frames'
import type { Schedule, ScheduledLine } from './schedule'
import type { FrameRange } from './types'
import { splitTokens } from './words'

export type ScheduledCue = FrameRange & {
  words: string[]
  wordStartFrames: number[]
}

/** Whether words of the overlay make up over half of the letters and digits of `text`. */
function isRepeatingOverlay(text: string, overlayText: string): boolean {
  const overlayTokens = splitTokens(overlayText)
  const tokens = splitTokens(text)
  const repeatedTokens = tokens.filter((token) => overlayTokens.includes(token))
  return 2 * repeatedTokens.join('').length > tokens.join('').length
}

/** Whether an overlay on screen already says what `cue` or its whole line says. */
function isCueHidden(
  cue: ScheduledCue,
  line: ScheduledLine['line'],
  schedule: Schedule
): boolean {
  const lineWords = (line.take?.cues ?? []).flatMap(({ words }) =>
    words.map((word) => word.text)
  )
  return schedule.segments
    .filter((scheduled) => areOverlapping(scheduled, cue))
    .some(({ segment }) =>
      [cue.words, lineWords].some((words) =>
        isRepeatingOverlay(words.join(' '), segment.overlay_text ?? '')
      )
    )
}

/** Returns, in order, the cues that show when subtitles are on. */
export function scheduleCues(schedule: Schedule): ScheduledCue[] {
  return schedule.lines.flatMap(({ line, startFrame }) =>
    (line.take?.cues ?? [])
      .map((cue) => ({
        startFrame: startFrame + convertMsToFrames(cue.start_ms),
        endFrame: startFrame + convertMsToFrames(cue.end_ms),
        words: cue.words.map((word) => word.text),
        wordStartFrames: cue.words.map(
          (word) => startFrame + convertMsToFrames(word.start_ms)
        ),
      }))
      .filter((cue) => !isCueHidden(cue, line, schedule))
  )
}
