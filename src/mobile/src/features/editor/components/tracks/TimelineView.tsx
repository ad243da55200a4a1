import { inRange } from 'es-toolkit'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { AdDraft } from '../../hooks/useAdDraft'
import type { SetEditorMode } from '../../hooks/useEditorMode'
import type { Playback } from '../../hooks/usePlayback'
import {
  LONG_PRESS_DURATION_MS,
  useReorderGesture,
} from '../../hooks/useReorderGesture'
import { useScrubGesture } from '../../hooks/useScrubGesture'
import { useTimelineCommands } from '../../hooks/useTimelineCommands'
import { useTimelineViewport } from '../../hooks/useTimelineViewport'
import { useTimelineZoom, ZOOM_STEP_RATIO } from '../../hooks/useTimelineZoom'
import { useTrackLayout } from '../../hooks/useTrackLayout'
import { findRangeIndex } from '../../timeline/frames'
import {
  RULER_HEIGHT,
  TEXT_TRACK,
  TIMELINE_HEIGHT,
  type Track,
  trackColors,
  VIDEO_TRACK,
  VOICE_TRACK,
} from './metrics'
import { ReorderStrip } from './ReorderStrip'
import { SegmentSelection } from './SegmentSelection'
import { Tracks } from './Tracks'
import { TrimReadout } from './TrimReadout'

type TimelineViewProps = {
  draft: AdDraft
  playback: Playback
  isSegmentSelected: boolean
  setMode: SetEditorMode
}

/** The text, video and voice tracks, which scroll under a fixed playhead. */
export function TimelineView({
  draft,
  playback,
  isSegmentSelected,
  setMode,
}: TimelineViewProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const { width } = useWindowDimensions()
  const { segments, lines, frameCount } = draft.schedule
  const { frameWidth, drawnFrameWidth, ...zoom } = useTimelineZoom()
  const viewport = useTimelineViewport(playback, frameWidth, width)
  const layout = useTrackLayout(playback, draft.schedule)
  const commands = useTimelineCommands(draft, playback, viewport, setMode)
  const geometry = useMemo(
    () => ({ layout, frameWidth, drawnFrameWidth }),
    [layout, frameWidth, drawnFrameWidth]
  )

  const { originX } = viewport
  const convertXToFrame = (x: number) => {
    'worklet'
    return (x - originX.get()) / frameWidth.get()
  }

  const handleTap = (frame: number, y: number) => {
    const segmentIndex = findRangeIndex(segments, frame)
    const lineIndex = findRangeIndex(lines, frame)
    const isOnTrack = ({ top, height }: Track) => inRange(y, top, top + height)
    if (isOnTrack(TEXT_TRACK) && segments[segmentIndex]?.segment.overlay_text) {
      commands.editOverlay(segmentIndex)
    } else if (isOnTrack(VIDEO_TRACK) && segmentIndex !== -1) {
      commands.selectSegment(segmentIndex)
    } else if (isOnTrack(VOICE_TRACK) && lineIndex !== -1) {
      commands.selectLine(lineIndex)
    } else {
      setMode({ isSegmentSelected: false })
    }
  }
  const tapGesture = useTapGesture({
    maxDuration: LONG_PRESS_DURATION_MS,
    onActivate: ({ x, y }) => {
      'worklet'
      scheduleOnRN(handleTap, convertXToFrame(x), y)
    },
  })
  const reorder = useReorderGesture({
    segmentCount: segments.length,
    findSegmentIndex: (x) => {
      'worklet'
      return findRangeIndex(segments, convertXToFrame(x))
    },
    onMove: commands.moveSegment,
  })
  const scrubGesture = useScrubGesture(playback, frameWidth, frameCount)
  const oneFingerGesture = useCompetingGestures(
    reorder.gesture,
    scrubGesture,
    tapGesture
  )
  const timelineGesture = useSimultaneousGestures(
    zoom.gesture,
    oneFingerGesture
  )

  return (
    <GestureDetector gesture={timelineGesture}>
      <View
        collapsable={false}
        role="group"
        aria-label={t('timeline.title')}
        style={styles.viewport}
      >
        <View
          accessible
          role="img"
          aria-label={t('timeline.ruler')}
          {...buildAccessibilityActions([
            {
              name: 'zoomIn',
              label: t('timeline.zoomIn'),
              onAction: () => scheduleOnUI(zoom.zoomBy, ZOOM_STEP_RATIO),
            },
            {
              name: 'zoomOut',
              label: t('timeline.zoomOut'),
              onAction: () => scheduleOnUI(zoom.zoomBy, 1 / ZOOM_STEP_RATIO),
            },
          ])}
          style={styles.ruler}
        />
        <Tracks
          draft={draft}
          playhead={playback.playhead}
          trim={playback.trim}
          viewport={viewport}
          geometry={geometry}
          commands={commands}
        />
        {isSegmentSelected && (
          <SegmentSelection
            draft={draft}
            playback={playback}
            viewport={viewport}
            geometry={geometry}
            timelineGesture={timelineGesture}
          />
        )}
        <View
          style={[
            styles.playhead,
            {
              backgroundColor: colors.onScrim,
              boxShadow: `0 0 2px ${colors.scrim}`,
            },
          ]}
        />
        <TrimReadout draft={draft} layout={layout} trim={playback.trim} />
        {reorder.draggedIndex !== null && (
          <ReorderStrip
            draft={draft}
            draggedIndex={reorder.draggedIndex}
            drag={reorder.drag}
            width={width}
          />
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  viewport: {
    height: TIMELINE_HEIGHT,
    overflow: 'hidden',
    backgroundColor: trackColors.background,
  },
  ruler: { position: 'absolute', left: 0, right: 0, height: RULER_HEIGHT },
  playhead: {
    position: 'absolute',
    top: RULER_HEIGHT - 4,
    bottom: 3,
    left: '50%',
    marginLeft: -1,
    width: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
})
