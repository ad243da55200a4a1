import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Ad } from '@/api/generated/model'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { getTimelineDraft } from '../drafts/draftStore'
import type { LineInput } from '../edits/lineEdits'
import { useAdDraft } from '../hooks/useAdDraft'
import { useAdRender } from '../hooks/useAdRender'
import { useEditorMode } from '../hooks/useEditorMode'
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible'
import { useMediaPrefetch } from '../hooks/useMediaPrefetch'
import { usePlayback } from '../hooks/usePlayback'
import { useTakePlayback } from '../hooks/useTakePlayback'
import { useToolbarCommands } from '../hooks/useToolbarCommands'
import { scheduleSegments } from '../timeline/schedule'
import { ConflictSheet } from './ConflictSheet'
import { EditorNotice } from './EditorNotice'
import { EditorStage } from './EditorStage'
import { HistoryButtons } from './HistoryButtons'
import { RenderButton } from './RenderButton'
import { SpeechFailureSheet } from './SpeechFailureSheet'
import { TakePlayer } from './TakePlayer'
import { Toolbar, TOOLBAR_HEIGHT } from './Toolbar'
import { ClipPickerSheet } from './tools/ClipPickerSheet'
import { OpenTool } from './tools/OpenTool'
import { TIMELINE_HEIGHT } from './tracks/metrics'
import { TimelineView } from './tracks/TimelineView'
import { TransportBar } from './TransportBar'
import { VOICE_LINE_ROW_HEIGHT, VoiceLineRow } from './VoiceLineRow'

export function Editor({ ad }: { ad: Ad }) {
  const draft = useAdDraft(ad)
  const { frameCount } = draft.schedule
  const render = useAdRender(draft)
  const { mode, toolSegment, setMode } = useEditorMode(draft.schedule)
  // While a tool changes one segment, only that segment plays.
  const playback = usePlayback(
    toolSegment ?? { startFrame: 0, endFrame: frameCount }
  )
  const takePlayback = useTakePlayback(draft.schedule)
  const runCommand = useToolbarCommands(draft, playback, setMode)
  const isKeyboardVisible = useIsKeyboardVisible()
  const isShortWindow = useIsShortWindow()
  useMediaPrefetch(draft)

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

  const selectPickedSegment = (segmentId: string) => {
    const segments = scheduleSegments(getTimelineDraft(ad).timeline.segments)
    const pickedSegment = segments.find(
      ({ segment }) => segment.id === segmentId
    )
    playback.playhead.set(pickedSegment?.startFrame ?? 0)
    setMode({ clipRequest: null, isSegmentSelected: true })
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leading="close"
          trailing={<RenderButton draft={draft} render={render} />}
        />
      }
    >
      {!isKeyboardVisible && (
        <View style={styles.notice}>
          <EditorNotice
            draft={draft}
            playback={playback}
            renderError={render.error}
            onReplaceClip={(segmentId) =>
              setMode({
                tool: null,
                clipRequest: { kind: 'replace', segmentId },
              })
            }
          />
        </View>
      )}
      <EditorStage
        draft={draft}
        playback={playback}
        motionSegment={mode.tool?.name === 'motion' ? toolSegment : undefined}
      />
      {!isKeyboardVisible && (
        <TransportBar
          playback={playback}
          frameCount={frameCount}
          isCompact={isShortWindow}
        >
          <HistoryButtons ad={ad} />
        </TransportBar>
      )}

      {mode.tool && (
        <View
          style={[
            styles.toolArea,
            mode.tool.name === 'voice' && styles.tallToolArea,
          ]}
        >
          <OpenTool
            tool={mode.tool}
            scheduledSegment={toolSegment}
            draft={draft}
            playback={playback}
            setMode={setMode}
            onRevoice={playLine}
          />
        </View>
      )}
      <View style={mode.tool && styles.hidden}>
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
      {mode.clipRequest && (
        <ClipPickerSheet
          draft={draft}
          request={mode.clipRequest}
          onPicked={selectPickedSegment}
          onClose={() => setMode({ clipRequest: null })}
        />
      )}
      <SpeechFailureSheet draft={draft} />
      <ConflictSheet draft={draft} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  // A sheet has the height of what it replaces, so that the preview holds still.
  toolArea: {
    height: TIMELINE_HEIGHT + VOICE_LINE_ROW_HEIGHT + TOOLBAR_HEIGHT,
    maxHeight: '62%',
    // Leaves a text field and its buttons usable above the keyboard.
    minHeight: 184,
  },
  hidden: { display: 'none' },
  tallToolArea: { height: '58%' },
})
