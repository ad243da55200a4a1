import { clamp } from 'es-toolkit'
import type { Clip, Segment } from '@/api/generated/model'
import { computeSourceMs } from '../timeline/frames'
import { computeMinRangeMs } from '../timeline/issues'
import { isEndCard } from '../timeline/textLayout'
import type { Timeline, TimelineContext } from '../timeline/types'
import { sortLines } from './lineEdits'

const ADDED_SEGMENT_DURATION_MS = 2000

export const DEFAULT_SEGMENT_FIELDS = {
  speed: 1,
  keep_original_sound: false,
  is_talking: false,
  motion_preset: 'none',
  zoom: 1,
  focus_x: null,
  focus_y: null,
  follow_product: false,
  overlay_text: null,
  overlay_position: 'top',
  overlay_style: 'label',
} satisfies Partial<Segment>

function insertAt<Item>(items: readonly Item[], index: number, item: Item) {
  return [...items.slice(0, index), item, ...items.slice(index)]
}

export function canSplitSegment(
  segment: Segment,
  frameOffset: number,
  context: TimelineContext
): boolean {
  const splitMs = computeSourceMs(segment, frameOffset)
  const shorterMs = Math.min(splitMs - segment.in_ms, segment.out_ms - splitMs)
  return shorterMs >= computeMinRangeMs(segment.speed, context)
}

/** The first part keeps the id and the voice lines; the second gets `newSegmentId`. */
export function splitSegment(
  timeline: Timeline,
  context: TimelineContext,
  segmentId: string,
  frameOffset: number,
  newSegmentId: string
): Timeline {
  const segments = timeline.segments.flatMap((segment) => {
    if (
      segment.id !== segmentId ||
      !canSplitSegment(segment, frameOffset, context)
    ) {
      return [segment]
    }
    const splitMs = computeSourceMs(segment, frameOffset)
    return [
      { ...segment, out_ms: splitMs },
      { ...segment, id: newSegmentId, in_ms: splitMs },
    ]
  })
  return { ...timeline, segments }
}

/** Its voice lines pass to a neighbour. The only segment cannot be deleted. */
export function deleteSegment(timeline: Timeline, segmentId: string): Timeline {
  const index = timeline.segments.findIndex(({ id }) => id === segmentId)
  const neighbor = timeline.segments[index + 1] ?? timeline.segments[index - 1]
  if (!neighbor) {
    return timeline
  }
  return {
    ...timeline,
    segments: timeline.segments.filter(({ id }) => id !== segmentId),
    voice_lines: timeline.voice_lines.map((line) =>
      line.segment_id === segmentId
        ? { ...line, segment_id: neighbor.id }
        : line
    ),
  }
}

/** Voice lines move with their segments. */
export function moveSegment(
  timeline: Timeline,
  fromIndex: number,
  toIndex: number
): Timeline {
  const otherSegments = timeline.segments.filter(
    (_, index) => index !== fromIndex
  )
  const segments = insertAt(
    otherSegments,
    clamp(toIndex, 0, otherSegments.length),
    timeline.segments[fromIndex]
  )
  return sortLines({ ...timeline, segments })
}

/** Inserts the start of `clip` at `index`, but never after the end card. */
export function addSegment(
  timeline: Timeline,
  index: number,
  clip: Clip,
  newSegmentId: string
): Timeline {
  const { segments } = timeline
  const endCardIndex = segments.findIndex((item) => isEndCard(segments, item))
  const maxIndex = endCardIndex === -1 ? segments.length : endCardIndex
  const segment: Segment = {
    ...DEFAULT_SEGMENT_FIELDS,
    id: newSegmentId,
    clip_id: clip.id,
    in_ms: 0,
    out_ms: Math.min(ADDED_SEGMENT_DURATION_MS, clip.duration_ms),
  }
  return {
    ...timeline,
    segments: insertAt(segments, Math.min(index, maxIndex), segment),
  }
}
