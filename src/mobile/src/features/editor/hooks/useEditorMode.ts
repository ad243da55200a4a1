import { useReducer } from 'react'
import { useHardwareBack } from '@/components/useHardwareBack'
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

type EditorMode = {
  /** The selected segment is always the one under the playhead. */
  isSegmentSelected: boolean
  tool: Tool | null
  clipRequest: ClipRequest | null
  isFullScreen: boolean
}

export type SetEditorMode = (changes: Partial<EditorMode>) => void

export type EditorModeState = {
  mode: EditorMode
  /** The segment that the open tool changes. */
  toolSegment: ScheduledSegment | undefined
  setMode: SetEditorMode
}

const INITIAL_MODE: EditorMode = {
  isSegmentSelected: false,
  tool: null,
  clipRequest: null,
  isFullScreen: false,
}

function getToolSegmentId(tool: Tool): string | null {
  if (tool.name === 'line') {
    return tool.target.segment_id
  }
  return 'segmentId' in tool ? tool.segmentId : null
}

export function useEditorMode(schedule: Schedule): EditorModeState {
  const [mode, setMode] = useReducer(
    (current: EditorMode, changes: Partial<EditorMode>) => ({
      ...current,
      ...changes,
    }),
    INITIAL_MODE
  )
  const { tool, isFullScreen, isSegmentSelected } = mode
  const segmentId = tool && getToolSegmentId(tool)
  const scheduledSegment = schedule.segments.find(
    ({ segment }) => segment.id === segmentId
  )
  // Undo can remove the segment of the open tool.
  if (segmentId && !scheduledSegment) {
    setMode({ tool: null })
  }

  useHardwareBack(!tool && (isFullScreen || isSegmentSelected), () =>
    setMode(
      isFullScreen ? { isFullScreen: false } : { isSegmentSelected: false }
    )
  )

  const toolSegment = tool?.name === 'line' ? undefined : scheduledSegment
  return { mode, toolSegment, setMode }
}
