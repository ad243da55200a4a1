import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LineInput } from '../edits/lineEdits'
import type { AdDraft } from '../hooks/useAdDraft'
import type { EditorModeState } from '../hooks/useEditorMode'
import type { Playback } from '../hooks/usePlayback'
import { useTakePlayback } from '../hooks/useTakePlayback'
import { useToolbarCommands } from '../hooks/useToolbarCommands'
import { TakePlayer } from './TakePlayer'
import { Toolbar, TOOLBAR_HEIGHT } from './Toolbar'
import { ActiveTool } from './tools/ActiveTool'
import { TIMELINE_HEIGHT } from './tracks/metrics'
import { TimelineView } from './tracks/TimelineView'
import { VOICE_LINE_ROW_HEIGHT, VoiceLineRow } from './VoiceLineRow'

type EditorPanelProps = EditorModeState & { draft: AdDraft; playback: Playback }

/** The area below the preview: the timeline and toolbar, or the open tool. */
export function EditorPanel({
  draft,
  playback,
  mode,
  toolSegment,
  setMode,
}: EditorPanelProps) {
  const takePlayback = useTakePlayback(draft.schedule)
  const runCommand = useToolbarCommands(draft, playback, setMode)

  // The timeline and a single take never play together.
  const stopTake = takePlayback.stop
  useEffect(() => {
    if (playback.isPlaying) {
      stopTake()
    }
  }, [playback.isPlaying, stopTake])
  const playLine = (line: LineInput) => {
    playback.pause()
    takePlayback.playLine(line)
  }

  return (
    <>
      {mode.tool && (
        <View
          style={[
            styles.toolArea,
            mode.tool.name === 'voice' && styles.voiceToolArea,
            mode.tool.name === 'line' && styles.lineToolArea,
          ]}
        >
          <ActiveTool
            tool={mode.tool}
            scheduledSegment={toolSegment}
            draft={draft}
            playback={playback}
            setMode={setMode}
            onRevoice={playLine}
          />
        </View>
      )}
      <View style={(mode.tool || mode.isFullScreen) && styles.hidden}>
        <TimelineView
          draft={draft}
          playback={playback}
          isSegmentSelected={mode.isSegmentSelected}
          setMode={setMode}
        />
        <VoiceLineRow
          draft={draft}
          playback={playback}
          takePlayback={{ ...takePlayback, playLine }}
          onEdit={(target) => {
            playback.pause()
            setMode({ tool: { name: 'line', target } })
          }}
          onAdd={() => runCommand('addLine')}
        />
        <Toolbar
          isSegmentSelected={mode.isSegmentSelected}
          onCommand={runCommand}
          onDeselect={() => setMode({ isSegmentSelected: false })}
        />
      </View>
      <TakePlayer playback={takePlayback} />
    </>
  )
}

const styles = StyleSheet.create({
  // A sheet has the height of what it replaces, so that the preview holds still.
  toolArea: {
    height: TIMELINE_HEIGHT + VOICE_LINE_ROW_HEIGHT + TOOLBAR_HEIGHT,
    maxHeight: '62%',
    // Leaves the Text tool's field usable above the keyboard.
    minHeight: 184,
  },
  voiceToolArea: { height: '58%' },
  // Above the keyboard, the field and its buttons take the preview's height.
  lineToolArea: { maxHeight: '100%' },
  // The timeline stays mounted, so that it keeps its zoom.
  hidden: { display: 'none' },
})
