import { useTranslation } from 'react-i18next'
import type { LineInput } from '../../edits/lineEdits'
import { setSegmentSettings } from '../../edits/segmentEdits'
import type { AdDraft } from '../../hooks/useAdDraft'
import type { SetEditorMode, Tool } from '../../hooks/useEditorMode'
import type { Playback } from '../../hooks/usePlayback'
import type { ScheduledSegment } from '../../timeline/schedule'
import { LineSheet } from './LineSheet'
import { MotionTool } from './MotionTool'
import { SoundTool } from './SoundTool'
import { SpeedTool } from './SpeedTool'
import { SubtitlesTool } from './SubtitlesTool'
import { TextTool } from './TextTool'
import { ToolSheet } from './ToolSheet'
import { VoiceSheet } from './VoiceSheet'

const SEGMENT_TOOLS = {
  speed: SpeedTool,
  motion: MotionTool,
  text: TextTool,
  sound: SoundTool,
}

type ActiveToolProps = {
  tool: Tool
  /** The segment that a segment tool changes. */
  scheduledSegment: ScheduledSegment | undefined
  draft: AdDraft
  playback: Playback
  setMode: SetEditorMode
  onRevoice: (line: LineInput) => void
}

export function ActiveTool({
  tool,
  scheduledSegment,
  draft,
  playback,
  setMode,
  onRevoice,
}: ActiveToolProps) {
  const { t } = useTranslation('editor')
  const closeTool = () => {
    playback.pause()
    setMode({ tool: null })
  }

  if (tool.name === 'line') {
    return (
      <LineSheet
        draft={draft}
        target={tool.target}
        onRevoice={onRevoice}
        onChangeVoice={() => setMode({ tool: { name: 'voice' } })}
        onClose={closeTool}
      />
    )
  }
  if (tool.name === 'voice') {
    return <VoiceSheet draft={draft} onClose={closeTool} />
  }
  if (tool.name === 'subtitles') {
    return (
      <ToolSheet title={t('subtitles.title')} onClose={closeTool}>
        <SubtitlesTool draft={draft} />
      </ToolSheet>
    )
  }
  if (!scheduledSegment) {
    return null
  }

  const SegmentTool = SEGMENT_TOOLS[tool.name]
  const { segment, startFrame } = scheduledSegment
  return (
    <ToolSheet title={t(`tools.${tool.name}`)} onClose={closeTool}>
      <SegmentTool
        draft={draft}
        segment={segment}
        clip={draft.context.clips[segment.clip_id]}
        onChange={(settings, mergeKey) =>
          draft.applyEdit(
            (timeline) => setSegmentSettings(timeline, segment.id, settings),
            mergeKey
          )
        }
        onReplay={() => {
          playback.seek(startFrame)
          playback.play()
        }}
      />
    </ToolSheet>
  )
}
