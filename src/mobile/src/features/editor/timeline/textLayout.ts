import type {
  Config,
  OverlayPosition,
  Segment,
  TextBox,
  TextStyle,
} from '@/api/generated/model'

// Estimates for Inter ExtraBold. The area includes the space lost to wrapping.
const CHARACTER_WIDTH_EM = 0.6
const CHARACTER_AREA_SQUARE_EM = 1.1
/** A word that needs a smaller scale is broken across lines instead. */
export const MIN_WHOLE_WORD_SCALE = 0.5
/** With fewer words, a wrapped line leaves one word alone wherever it breaks. */
const MIN_JOINED_LINE_WORD_COUNT = 4
const NO_BREAK_SPACE = '\u00a0'

/** `scale` multiplies every length of `style`. */
export type TextBlock = { text: string; style: TextStyle; scale: number }

type TextConfig = Pick<Config, 'text_styles' | 'text_boxes' | 'end_card_style'>

function countCodePoints(text: string): number {
  return Array.from(text).length
}

function estimateWidth(text: string, style: TextStyle): number {
  return (
    countCodePoints(text) * CHARACTER_WIDTH_EM * style.font_size +
    2 * style.padding_x
  )
}

/** Puts a no-break space before the last word, so that it does not wrap alone. */
function joinLastWords(line: string, style: TextStyle, box: TextBox): string {
  const words = line.split(' ')
  const lastPair = words.slice(-2).join(NO_BREAK_SPACE)
  if (
    words.length < MIN_JOINED_LINE_WORD_COUNT ||
    estimateWidth(lastPair, style) > box.width
  ) {
    return line
  }
  return [...words.slice(0, -2), lastPair].join(' ')
}

/** Estimates, without font metrics, the scale at which `text` fits `box`. */
export function fitTextBlock(
  text: string,
  style: TextStyle,
  box: TextBox,
  maxScale = 1
): TextBlock {
  const wordWidth = Math.max(
    ...text.split(/\s+/).map((word) => estimateWidth(word, style))
  )
  const textArea =
    countCodePoints(text) * CHARACTER_AREA_SQUARE_EM * style.font_size ** 2
  const wordScale = Math.max(MIN_WHOLE_WORD_SCALE, box.width / wordWidth)
  const areaScale = Math.sqrt((box.width * box.height) / textArea)
  return { text, style, scale: Math.min(maxScale, wordScale, areaScale) }
}

function splitOverlayLines(segment: Segment): string[] {
  return (segment.overlay_text ?? '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
}

/** Returns the overlay as one line, which is empty without an overlay. */
export function formatOverlayText(segment: Segment): string {
  return splitOverlayLines(segment).join(' · ')
}

/** An end card is the last segment's overlay, when it has several lines. */
export function isEndCard(
  segments: readonly Segment[],
  segment: Segment
): boolean {
  return (
    segment.overlay_text === segments[segments.length - 1].overlay_text &&
    splitOverlayLines(segment).length > 1
  )
}

/** Returns the blocks of the segment's overlay from top to bottom. */
export function buildOverlayBlocks(
  segments: readonly Segment[],
  segment: Segment,
  config: TextConfig
): TextBlock[] {
  const lines = splitOverlayLines(segment)
  const style = config.text_styles[segment.overlay_style]
  const box = config.text_boxes[segment.overlay_position]
  if (lines.length === 0) {
    return []
  }
  if (!isEndCard(segments, segment)) {
    const text = lines.map((line) => joinLastWords(line, style, box)).join('\n')
    return [fitTextBlock(text, style, box)]
  }
  const { title_scale, detail, call_to_action } = config.end_card_style
  return [
    fitTextBlock(lines[0], style, box, title_scale),
    ...lines.slice(1, -1).map((line) => fitTextBlock(line, detail, box)),
    fitTextBlock(lines[lines.length - 1], call_to_action, box),
  ]
}

/** Subtitles use the bottom box, unless the segment's overlay occupies it. */
export function getSubtitlePosition(segment: Segment): OverlayPosition {
  const isBottomOccupied =
    segment.overlay_position === 'bottom' &&
    splitOverlayLines(segment).length > 0
  return isBottomOccupied ? 'middle' : 'bottom'
}
