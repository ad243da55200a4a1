import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'
import { showToast } from '@/components/toast'
import { formatSeconds } from '@/utils/formatTime'
import {
  canSplitSegment,
  deleteSegment,
  splitSegment,
} from '../edits/sequenceEdits'
import { findSegmentAt } from '../timeline/schedule'
import { scheduleCues } from '../timeline/subtitles'
import type { AdDraft } from './useAdDraft'
import type { SegmentToolName, SetEditorMode } from './useEditorMode'
import { useHapticTrigger } from './useHapticTrigger'
import type { Playback } from './usePlayback'

export type ToolbarCommandName =
  | SegmentToolName
  | 'select'
  | 'split'
  | 'replace'
  | 'delete'
  | 'addClip'
  | 'addLine'
  | 'subtitles'
  | 'voice'

/** Each command acts at the playhead, or says in a toast why it cannot. */
export function useToolbarCommands(
  { schedule, timeline, context, applyEdit }: AdDraft,
  playback: Playback,
  setMode: SetEditorMode
): (name: ToolbarCommandName) => void {
  const { t } = useTranslation('editor')
  const triggerHaptic = useHapticTrigger()
  const { limits } = context

  function rejectCommand(message: string): void {
    triggerHaptic('warning')
    showToast(message, 'info')
  }

  return function runCommand(name) {
    const frame = playback.playhead.get()
    const { segment, startFrame, endFrame } = findSegmentAt(schedule, frame)
    const frameOffset = Math.floor(frame) - startFrame
    // Seeking in place stops a fling.
    playback.seek(frame)
    playback.pause()

    const isAddingSegment = name === 'split' || name === 'addClip'
    if (
      isAddingSegment &&
      timeline.segments.length >= limits.segment_max_count
    ) {
      return rejectCommand(
        t('rejections.tooManySegments', { count: limits.segment_max_count })
      )
    }

    switch (name) {
      case 'select':
        return setMode({ isSegmentSelected: true })
      case 'split':
        if (!canSplitSegment(segment, frameOffset, context)) {
          return rejectCommand(
            t('rejections.splitTooShort', {
              min: formatSeconds(limits.segment_min_duration_ms),
            })
          )
        }
        return applyEdit((current) =>
          splitSegment(current, context, segment.id, frameOffset, createUuid())
        )
      case 'delete':
        if (timeline.segments.length === 1) {
          return rejectCommand(t('rejections.lastSegment'))
        }
        playback.seek(startFrame)
        return applyEdit((current) => deleteSegment(current, segment.id))
      case 'replace':
        return setMode({
          clipRequest: { kind: 'replace', segmentId: segment.id },
        })
      case 'addClip': {
        const isNearerEnd = frame > (startFrame + endFrame) / 2
        const index = timeline.segments.indexOf(segment) + (isNearerEnd ? 1 : 0)
        return setMode({ clipRequest: { kind: 'add', index } })
      }
      case 'addLine':
        if (timeline.voice_lines.length >= limits.voice_line_max_count) {
          return rejectCommand(
            t('rejections.tooManyLines', { count: limits.voice_line_max_count })
          )
        }
        return setMode({
          tool: { name: 'line', target: { segment_id: segment.id, text: '' } },
        })
      case 'subtitles': {
        // The preview can show a style only while a cue is on screen.
        const cues = scheduleCues(schedule)
        const cue = cues.find((item) => frame < item.endFrame) ?? cues.at(-1)
        playback.seek(cue?.startFrame ?? frame)
        return setMode({ tool: { name } })
      }
      case 'voice':
        return setMode({ tool: { name } })
      default:
        return setMode({ tool: { name, segmentId: segment.id } })
    }
  }
}
