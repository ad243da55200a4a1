import { difference, intersection } from 'es-toolkit'
import type { Segment } from '@/api/generated/model'
import { isEndCard } from '../timeline/textLayout'
import type { Timeline } from '../timeline/types'
import { hasSameWords, splitTokens } from '../timeline/words'
import { listLineSegments, removeLine } from './lineEdits'

/** Ignores a final "s", since the line "They fold flat" has the overlay "Folds flat". */
function splitStems(text: string): string[] {
  return splitTokens(text).map((token) => token.replace(/s$/, ''))
}

/** Whether `overlayText` repeats `previousText` in words that `text` no longer has. */
function isOverlayOutdated(
  overlayText: string,
  previousText: string,
  text: string
): boolean {
  const overlayStems = splitStems(overlayText)
  const repeatedStems = intersection(overlayStems, splitStems(previousText))
  return (
    2 * repeatedStems.length > overlayStems.length &&
    difference(repeatedStems, splitStems(text)).length > 0
  )
}

/**
 * Updates the overlays under a line that changes from `previousText` to `text`.
 * A copy of the line takes the new words, and an outdated excerpt is removed.
 */
export function updateLineOverlays(
  timeline: Timeline,
  { id, text }: { id: string; text: string },
  previousText: string
): Timeline {
  if (!previousText) {
    return timeline
  }
  const { segments } = timeline
  const lineSegments = listLineSegments(timeline, id)
  const updateOverlay = (segment: Segment): Segment => {
    const overlayText = segment.overlay_text
    if (!overlayText || isEndCard(segments, segment)) {
      return segment
    }
    if (hasSameWords(overlayText, previousText)) {
      return { ...segment, overlay_text: text || null }
    }
    return isOverlayOutdated(overlayText, previousText, text)
      ? { ...segment, overlay_text: null }
      : segment
  }
  return {
    ...timeline,
    segments: segments.map((segment) =>
      lineSegments.includes(segment) ? updateOverlay(segment) : segment
    ),
  }
}

/** Removes a line together with the overlays that repeat it. */
export function removeLineAndOverlays(
  timeline: Timeline,
  lineId: string
): Timeline {
  const line = timeline.voice_lines.find(({ id }) => id === lineId)
  if (!line) {
    return timeline
  }
  const emptyLine = { id: lineId, text: '' }
  return removeLine(updateLineOverlays(timeline, emptyLine, line.text), lineId)
}
