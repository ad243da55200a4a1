import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { setSegmentSettings } from '../edits/segmentEdits'
import type { AdDraft } from '../hooks/useAdDraft'
import type { Playback } from '../hooks/usePlayback'
import type { ScheduledSegment } from '../timeline/schedule'
import { FocusMarker } from './preview/FocusMarker'
import { Preview } from './preview/Preview'
import { SafeAreaGuide } from './preview/SafeAreaGuide'

type EditorStageProps = {
  draft: AdDraft
  playback: Playback
  /** The segment whose focus point can be dragged. */
  motionSegment: ScheduledSegment | undefined
}

/** Fits the preview into the free height. */
export function EditorStage({
  draft,
  playback,
  motionSegment,
}: EditorStageProps) {
  const [height, setHeight] = useState(1)
  const motionClip =
    motionSegment && draft.context.clips[motionSegment.segment.clip_id]

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setHeight(Math.max(1, nativeEvent.layout.height))
      }
      style={styles.stage}
    >
      <View style={StyleSheet.absoluteFill}>
        <Preview draft={draft} playback={playback} height={height}>
          {!playback.isPlaying && <SafeAreaGuide />}
          {motionClip && motionSegment.segment.focus_x !== null && (
            <FocusMarker
              scheduledSegment={motionSegment}
              clip={motionClip}
              playback={playback}
              previewHeight={height}
              onMove={(x, y) =>
                draft.applyEdit((timeline) =>
                  setSegmentSettings(timeline, motionSegment.segment.id, {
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
  stage: { flex: 1 },
})
