import { useReducer } from 'react'
import type { Schedule, ScheduledSegment } from '../timeline/schedule'
import type { LineTarget } from './useLineForm'

export type SegmentToolName = 'speed' | 'motion' | 'text' | 'sound'

/** A sheet that takes the place of the timeline. */
export type Tool =
  | { name: SegmentToolName; segmentId: string }
  | { name: 'line'; target: LineTarget }
  | { name: 'subtitles' }
  | { name: 'voice' }

/** What the clip chosen in the picker is for. */
export type ClipRequest =
  { kind: 'add'; index: number } | { kind: 'replace'; segmentId: string }

export type EditorMode = {
  /** The selected segment is always the one under the playhead. */
  isSegmentSelected: boolean
  tool: Tool | null
  clipRequest: ClipRequest | null
}

export type SetEditorMode = (changes: Partial<EditorMode>) => void

const INITIAL_MODE: EditorMode = {
  isSegmentSelected: false,
  tool: null,
  clipRequest: null,
}

export function useEditorMode(schedule: Schedule): {
  mode: EditorMode
  /** The segment that the open tool changes. */
  toolSegment: ScheduledSegment | undefined
  setMode: SetEditorMode
} {
  const [mode, setMode] = useReducer(
    (current: EditorMode, changes: Partial<EditorMode>) => ({
      ...current,
      ...changes,
    }),
    INITIAL_MODE
  )
  const segmentId =
    mode.tool && 'segmentId' in mode.tool ? mode.tool.segmentId : null
  const toolSegment = schedule.segments.find(
    ({ segment }) => segment.id === segmentId
  )
  // Undo can remove the segment of the open tool.
  if (segmentId && !toolSegment) {
    setMode({ tool: null })
  }
  return { mode, toolSegment, setMode }
}
