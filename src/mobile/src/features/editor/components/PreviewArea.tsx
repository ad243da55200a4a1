import { useState } from 'react'
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native'
import { setSegmentSettings } from '../edits/segmentEdits'
import type { AdDraft } from '../hooks/useAdDraft'
import type { EditorModeState } from '../hooks/useEditorMode'
import type { Playback } from '../hooks/usePlayback'
import { OUTPUT_ASPECT_RATIO } from '../timeline/frames'
import { FullScreenControls } from './FullScreenControls'
import { FocusMarker } from './preview/FocusMarker'
import { Preview } from './preview/Preview'
import { SafeAreaGuide } from './preview/SafeAreaGuide'

type PreviewAreaProps = EditorModeState & { draft: AdDraft; playback: Playback }

/** Fits the preview into the free space, with the guides or controls of `mode`. */
export function PreviewArea({
  draft,
  playback,
  mode,
  toolSegment,
  setMode,
}: PreviewAreaProps) {
  const [height, setHeight] = useState(1)
  const toolClip =
    toolSegment && draft.context.clips[toolSegment.segment.clip_id]
  const hasFocusMarker =
    mode.tool?.name === 'motion' &&
    toolClip &&
    toolSegment.segment.focus_x !== null

  const fitPreview = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const maxHeight = layout.width / OUTPUT_ASPECT_RATIO
    setHeight(Math.max(1, Math.min(layout.height, maxHeight)))
  }

  return (
    <View onLayout={fitPreview} style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <Preview draft={draft} playback={playback} height={height}>
          {mode.isFullScreen && (
            <FullScreenControls
              playback={playback}
              frameCount={draft.schedule.frameCount}
              onExit={() => setMode({ isFullScreen: false })}
            />
          )}
          {!mode.isFullScreen && !playback.isPlaying && <SafeAreaGuide />}
          {hasFocusMarker && (
            <FocusMarker
              scheduledSegment={toolSegment}
              clip={toolClip}
              playback={playback}
              previewHeight={height}
              onMove={(x, y) =>
                draft.applyEdit((timeline) =>
                  setSegmentSettings(timeline, toolSegment.segment.id, {
                    focus_x: x,
                    focus_y: y,
                  })
                )
              }
            />
          )}
        </Preview>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { justifyContent: 'center' },
})
