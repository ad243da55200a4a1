import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Segment } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useHapticTrigger } from '../../hooks/useHapticTrigger'
import {
  getDropIndex,
  type ReorderDrag,
  TILE_STEP,
} from '../../hooks/useReorderGesture'
import { SegmentThumbnail } from '../SegmentThumbnail'
import { trackColors, VIDEO_TRACK } from './metrics'
import { ReorderTile } from './ReorderTile'

const TILE_SIZE = TILE_STEP - 4
const EDGE_WIDTH = 56
const MAX_SCROLL_PIXELS_PER_MS = 0.6
const MIN_SCROLL_DRAG_DISTANCE = 8

type ReorderStripProps = {
  draft: AdDraft
  draggedIndex: number
  drag: SharedValue<ReorderDrag>
  width: number
}

/** Returns `stripX` after `elapsedMs` of scrolling towards the edge that the finger is near. */
function scrollStrip(
  { pointerX, translationX, stripX }: ReorderDrag,
  elapsedMs: number,
  width: number,
  stripWidth: number
): number {
  'worklet'
  const maxDistance = elapsedMs * MAX_SCROLL_PIXELS_PER_MS
  if (translationX < -MIN_SCROLL_DRAG_DISTANCE) {
    const distance = maxDistance * (1 - pointerX / EDGE_WIDTH)
    return stripX + clamp(distance, 0, Math.max(0, EDGE_WIDTH - stripX))
  }
  if (translationX > MIN_SCROLL_DRAG_DISTANCE) {
    const distance = maxDistance * (1 - (width - pointerX) / EDGE_WIDTH)
    const hiddenWidth = stripX + stripWidth - (width - EDGE_WIDTH)
    return stripX - clamp(distance, 0, Math.max(0, hiddenWidth))
  }
  return stripX
}

/** Covers the tracks with one square tile per segment while one is dragged. */
export function ReorderStrip({
  draft,
  draggedIndex,
  drag,
  width,
}: ReorderStripProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const triggerHaptic = useHapticTrigger()
  const { segments } = draft.timeline
  const segmentCount = segments.length
  const dropIndex = useDerivedValue(() =>
    getDropIndex(drag.get(), segmentCount)
  )

  useAnimatedReaction(
    () => dropIndex.get(),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(triggerHaptic, 'selection')
      }
    }
  )
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const stripX = scrollStrip(
      drag.get(),
      timeSincePreviousFrame ?? 0,
      width,
      segmentCount * TILE_STEP
    )
    drag.set({ ...drag.get(), stripX })
  })

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: drag.get().stripX }],
  }))
  const draggedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: drag.get().pointerX - TILE_STEP / 2 },
      { translateY: -spacing.sm },
      { scale: 1.15 },
    ],
  }))
  const renderThumbnail = (segment: Segment) => (
    <SegmentThumbnail
      segment={segment}
      clip={draft.context.clips[segment.clip_id]}
      width={TILE_SIZE}
      height={TILE_SIZE}
    />
  )

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.strip, stripStyle]}>
        {segments
          .filter((_, index) => index !== draggedIndex)
          .map((segment, index) => (
            <ReorderTile key={segment.id} index={index} dropIndex={dropIndex}>
              {renderThumbnail(segment)}
            </ReorderTile>
          ))}
      </Animated.View>
      <Animated.View
        style={[
          styles.draggedTile,
          { borderColor: colors.accent },
          draggedStyle,
        ]}
      >
        {renderThumbnail(segments[draggedIndex])}
      </Animated.View>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('timeline.reorderHint')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    paddingTop: spacing.md,
    backgroundColor: trackColors.background,
    pointerEvents: 'none',
  },
  strip: {
    ...VIDEO_TRACK,
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
  },
  draggedTile: {
    position: 'absolute',
    top: VIDEO_TRACK.top,
    left: 0,
    borderWidth: 2,
    borderRadius: radius.thumbnail + 2,
  },
})
