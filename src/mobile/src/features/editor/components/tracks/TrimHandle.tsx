import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { MIN_TOUCH_SIZE, radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { formatSeconds } from '@/utils/formatTime'
import { getEdgeMs } from '../../edits/segmentRange'
import { type TrimOptions, useTrimGesture } from '../../hooks/useTrimGesture'
import { BLOCK_GAP, BLOCK_RADIUS, VIDEO_TRACK } from './metrics'
import type { TrackGeometry } from './TrackBlock'

const GRIP_WIDTH = 14
// Most of the touch target lies outside the segment, so that a short one keeps both.
const INNER_TOUCH_WIDTH = 12
const ACCESSIBILITY_STEP_MS = 100

export function TrimHandle({
  layout,
  ...options
}: TrimOptions & Pick<TrackGeometry, 'layout'>) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const gesture = useTrimGesture(options)
  const { edge, limits, onTrim } = options
  const { segment } = options.scheduledSegment
  const { originX, frameWidth } = options.viewport
  const edgeMs = getEdgeMs(segment, edge)
  const isStart = edge === 'start'

  const positionStyle = useAnimatedStyle(() => {
    const block = layout.get().blocks[segment.id]
    const frame = (isStart ? block?.startFrame : block?.endFrame) ?? 0
    return {
      transform: [{ translateX: originX.get() + frame * frameWidth.get() }],
    }
  })

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="slider"
        aria-label={t(isStart ? 'timeline.trimStart' : 'timeline.trimEnd')}
        aria-valuemin={0}
        aria-valuemax={limits.clipDurationMs}
        aria-valuenow={edgeMs}
        aria-valuetext={formatSeconds(edgeMs)}
        {...buildAccessibilityActions([
          {
            name: 'increment',
            onAction: () => onTrim(edge, edgeMs + ACCESSIBILITY_STEP_MS),
          },
          {
            name: 'decrement',
            onAction: () => onTrim(edge, edgeMs - ACCESSIBILITY_STEP_MS),
          },
        ])}
        style={[
          styles.target,
          isStart ? styles.startTarget : styles.endTarget,
          positionStyle,
        ]}
      >
        <View
          style={[
            styles.grip,
            isStart ? styles.startGrip : styles.endGrip,
            { backgroundColor: colors.accent },
          ]}
        >
          <View style={[styles.groove, { backgroundColor: colors.onAccent }]} />
        </View>
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: {
    ...VIDEO_TRACK,
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    paddingHorizontal: INNER_TOUCH_WIDTH - BLOCK_GAP,
  },
  startTarget: {
    left: INNER_TOUCH_WIDTH - MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  endTarget: { left: -INNER_TOUCH_WIDTH },
  grip: {
    flex: 1,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startGrip: {
    borderTopLeftRadius: BLOCK_RADIUS,
    borderBottomLeftRadius: BLOCK_RADIUS,
  },
  endGrip: {
    borderTopRightRadius: BLOCK_RADIUS,
    borderBottomRightRadius: BLOCK_RADIUS,
  },
  groove: { width: 2.5, height: 16, borderRadius: radius.pill },
})
