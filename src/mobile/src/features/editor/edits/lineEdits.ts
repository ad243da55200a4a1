import type { Segment } from '@/api/generated/model'
import type { Timeline, TimelineLine } from '../timeline/types'

type LineContent = Pick<TimelineLine, 'text' | 'source_field'>
export type LineInput = Pick<TimelineLine, 'id' | 'segment_id' | 'text'>

/** Puts the voice lines in speaking order. */
export function sortLines(timeline: Timeline): Timeline {
  return {
    ...timeline,
    voice_lines: timeline.segments.flatMap((segment) =>
      timeline.voice_lines.filter((line) => line.segment_id === segment.id)
    ),
  }
}

/** Returns the line's segment and those after it, up to the next that has a line. */
export function listLineSegments(
  { segments, voice_lines: lines }: Timeline,
  lineId: string
): Segment[] {
  const segmentId = lines.find(({ id }) => id === lineId)?.segment_id
  const firstIndex = segments.findIndex(({ id }) => id === segmentId)
  if (firstIndex === -1) {
    return []
  }
  const endIndex = segments.findIndex(
    ({ id }, index) =>
      index > firstIndex && lines.some((line) => line.segment_id === id)
  )
  return segments.slice(firstIndex, endIndex === -1 ? undefined : endIndex)
}

export function setLineContent(
  timeline: Timeline,
  lineId: string,
  content: LineContent
): Timeline {
  return {
    ...timeline,
    voice_lines: timeline.voice_lines.map((line) =>
      line.id === lineId ? { ...line, ...content } : line
    ),
  }
}

/**
 * Sets the text of `line`, or adds it after its segment's other lines. The
 * seller's own words have no source field.
 */
export function writeLine(timeline: Timeline, line: LineInput): Timeline {
  const content = { text: line.text, source_field: null }
  const existingLine = timeline.voice_lines.find(({ id }) => id === line.id)
  if (existingLine) {
    return existingLine.text === line.text
      ? timeline
      : setLineContent(timeline, line.id, content)
  }
  const newLine: TimelineLine = { ...line, ...content, role: 'body' }
  return sortLines({
    ...timeline,
    voice_lines: [...timeline.voice_lines, newLine],
  })
}

export function removeLine(timeline: Timeline, lineId: string): Timeline {
  return {
    ...timeline,
    voice_lines: timeline.voice_lines.filter((line) => line.id !== lineId),
  }
}
