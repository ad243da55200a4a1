import { StyleSheet, View } from 'react-native'
import type { Ad } from '@/api/generated/model'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { useClips } from '@/features/clips/hooks/useClips'
import { getTimelineDraft } from '../drafts/draftStore'
import { useAdDraft } from '../hooks/useAdDraft'
import { useAdRender } from '../hooks/useAdRender'
import { useEditorMode } from '../hooks/useEditorMode'
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible'
import { useMediaPrefetch } from '../hooks/useMediaPrefetch'
import { usePlayback } from '../hooks/usePlayback'
import { scheduleSegments } from '../timeline/schedule'
import { ConflictSheet } from './ConflictSheet'
import { DiscardButton } from './DiscardButton'
import { EditorNotice } from './EditorNotice'
import { EditorPanel } from './EditorPanel'
import { PreviewArea } from './PreviewArea'
import { RenderButton } from './RenderButton'
import { SpeechFailureSheet } from './SpeechFailureSheet'
import { ClipPickerSheet } from './tools/ClipPickerSheet'
import { TransportBar } from './TransportBar'

export function Editor({ ad }: { ad: Ad }) {
  const draft = useAdDraft(ad)
  const render = useAdRender(draft)
  const modeState = useEditorMode(draft.schedule)
  const { mode, toolSegment, setMode } = modeState
  // While a tool changes one segment, only that segment plays.
  const playback = usePlayback(
    toolSegment ?? { startFrame: 0, endFrame: draft.schedule.frameCount }
  )
  const isKeyboardVisible = useIsKeyboardVisible()
  const areBarsVisible = !isKeyboardVisible && !mode.isFullScreen
  useMediaPrefetch(draft)
  // Caches the clip picker's list, so that Add clip and Replace work offline.
  useClips(ad.product_id)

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
        !mode.isFullScreen && (
          <ScreenHeader
            leading="close"
            trailing={
              <>
                <DiscardButton
                  ad={ad}
                  hasUnrenderedEdits={render.hasUnrenderedEdits}
                />
                <RenderButton draft={draft} render={render} />
              </>
            }
          />
        )
      }
    >
      <View style={[styles.preview, !mode.isFullScreen && styles.insetPreview]}>
        {areBarsVisible && (
          <EditorNotice
            draft={draft}
            playback={playback}
            render={render}
            onReplaceClip={(segmentId) =>
              setMode({
                tool: null,
                clipRequest: { kind: 'replace', segmentId },
              })
            }
          />
        )}
        <PreviewArea {...modeState} draft={draft} playback={playback} />
      </View>
      {areBarsVisible && (
        <TransportBar
          draft={draft}
          playback={playback}
          onFullScreen={() => setMode({ isFullScreen: true, tool: null })}
        />
      )}
      <EditorPanel {...modeState} draft={draft} playback={playback} />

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
  preview: { flex: 1, gap: spacing.sm },
  insetPreview: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
})
