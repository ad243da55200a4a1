import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { formatSeconds } from '@/utils/formatTime'
import { trimSegment } from '../../edits/segmentEdits'
import { getRangeLimits } from '../../edits/segmentRange'
import type { AdDraft } from '../../hooks/useAdDraft'
import { getLastPosition } from '../../hooks/usePlayback'
import { useSegmentIndex } from '../../hooks/useSegmentIndex'
import type { TrimOptions } from '../../hooks/useTrimGesture'
import { useWorkletState } from '../../hooks/useWorkletState'
import { convertFramesToMs, countSegmentFrames } from '../../timeline/frames'
import type { TrimEdge } from '../../timeline/types'
import { BLOCK_RADIUS, VIDEO_TRACK } from './metrics'
import { TrackBlock, type TrackGeometry } from './TrackBlock'
import { TrimHandle } from './TrimHandle'

const MIN_SUMMARY_BLOCK_WIDTH = 72

type SegmentSelectionProps = Pick<
  TrimOptions,
  'playback' | 'viewport' | 'timelineGesture'
> & {
  draft: AdDraft
  geometry: TrackGeometry
}

/** Frames the segment under the playhead and gives it trim handles. */
export function SegmentSelection({
  draft,
  geometry,
  ...trimOptions
}: SegmentSelectionProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const { playhead, trim } = trimOptions.playback
  const { originX } = trimOptions.viewport
  const index = useSegmentIndex(trimOptions.playback, draft.schedule)
  const scheduledSegment = draft.schedule.segments[index]
  const { segment, startFrame } = scheduledSegment
  const frameCount = useWorkletState(() => {
    'worklet'
    return countSegmentFrames(trim.get()?.segment ?? segment)
  })
  const isSummaryVisible =
    frameCount * geometry.drawnFrameWidth >= MIN_SUMMARY_BLOCK_WIDTH
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: originX.get() }],
  }))

  const applyTrim = (edge: TrimEdge, sourceMs: number) => {
    const timeline = trimSegment(
      draft.timeline,
      draft.context,
      segment.id,
      edge,
      sourceMs
    )
    const endFrame = startFrame + countSegmentFrames(timeline.segments[index])
    playhead.set(Math.min(playhead.get(), getLastPosition(endFrame)))
    draft.applyEdit(() => timeline)
  }
  const handleProps = {
    ...trimOptions,
    index,
    scheduledSegment,
    layout: geometry.layout,
    limits: getRangeLimits(segment, draft.context),
    onTrim: applyTrim,
  }

  return (
    <>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.layer, scrollStyle]}
      >
        <TrackBlock
          blockId={segment.id}
          track={VIDEO_TRACK}
          geometry={geometry}
          style={[styles.frame, { borderColor: colors.accent }]}
        >
          {isSummaryVisible && (
            <AppText
              variant="label"
              color="onScrim"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={[styles.summary, { backgroundColor: colors.scrim }]}
            >
              {t('timeline.segmentSummary', {
                duration: formatSeconds(convertFramesToMs(frameCount)),
                speed: segment.speed,
              })}
            </AppText>
          )}
        </TrackBlock>
      </Animated.View>
      <TrimHandle {...handleProps} edge="start" />
      <TrimHandle {...handleProps} edge="end" />
    </>
  )
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  frame: {
    justifyContent: 'flex-start',
    alignItems: 'flex-start',
    padding: 3,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderRadius: 0,
  },
  summary: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: BLOCK_RADIUS,
  },
})
