import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { Clip } from '@/api/generated/model'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { MIN_TOUCH_SIZE, radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { Playback } from '../../hooks/usePlayback'
import { useSegmentCrop } from '../../hooks/useSegmentCrop'
import { OUTPUT_ASPECT_RATIO } from '../../timeline/frames'
import type { ScheduledSegment } from '../../timeline/schedule'

const ACCESSIBILITY_STEP = 0.05

type FocusMarkerProps = {
  scheduledSegment: ScheduledSegment
  clip: Clip
  playback: Playback
  previewHeight: number
  onMove: (focusX: number, focusY: number) => void
}

/** The point that AI zoom aims at. The picture reframes when a drag ends. */
export function FocusMarker({
  scheduledSegment,
  clip,
  playback,
  previewHeight,
  onMove,
}: FocusMarkerProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const crop = useSegmentCrop(playback, scheduledSegment, clip)
  const previewWidth = previewHeight * OUTPUT_ASPECT_RATIO
  const focusX = scheduledSegment.segment.focus_x ?? 0.5
  const focusY = scheduledSegment.segment.focus_y ?? 0.5
  const focus = useSharedValue({ x: focusX, y: focusY })
  useEffect(() => focus.set({ x: focusX, y: focusY }), [focus, focusX, focusY])

  const moveFocus = (x: number, y: number) =>
    onMove(clamp(x, 0, 1), clamp(y, 0, 1))

  const dragGesture = usePanGesture({
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => {
      'worklet'
      const { x, y, width, height } = crop.get()
      focus.set({
        x: clamp(
          focus.get().x + (changeX / previewWidth) * width,
          x,
          x + width
        ),
        y: clamp(
          focus.get().y + (changeY / previewHeight) * height,
          y,
          y + height
        ),
      })
    },
    onDeactivate: () => {
      'worklet'
      scheduleOnRN(moveFocus, focus.get().x, focus.get().y)
    },
  })

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = crop.get()
    return {
      transform: [
        { translateX: clamp((focus.get().x - x) / width, 0, 1) * previewWidth },
        {
          translateY: clamp((focus.get().y - y) / height, 0, 1) * previewHeight,
        },
      ],
    }
  })

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('motion.focusPoint')}
        {...buildAccessibilityActions([
          {
            name: 'moveLeft',
            label: t('motion.moveLeft'),
            onAction: () => moveFocus(focusX - ACCESSIBILITY_STEP, focusY),
          },
          {
            name: 'moveRight',
            label: t('motion.moveRight'),
            onAction: () => moveFocus(focusX + ACCESSIBILITY_STEP, focusY),
          },
          {
            name: 'moveUp',
            label: t('motion.moveUp'),
            onAction: () => moveFocus(focusX, focusY - ACCESSIBILITY_STEP),
          },
          {
            name: 'moveDown',
            label: t('motion.moveDown'),
            onAction: () => moveFocus(focusX, focusY + ACCESSIBILITY_STEP),
          },
        ])}
        style={[
          styles.marker,
          { borderColor: colors.accent, boxShadow: `0 0 4px ${colors.scrim}` },
          positionStyle,
        ]}
      >
        <View style={[styles.dot, { backgroundColor: colors.accent }]} />
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -MIN_TOUCH_SIZE / 2,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
})
