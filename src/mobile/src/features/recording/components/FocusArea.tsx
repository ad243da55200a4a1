import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { darkColors, MOTION_DURATION_MS, radius } from '@/components/theme'

const MARKER_SIZE = 72
const MARKER_HOLD_MS = 700

type Point = { x: number; y: number }

/** Covers the camera view and marks the tapped point. */
export function FocusArea({ onFocus }: { onFocus: (point: Point) => void }) {
  const { t } = useTranslation('recording')
  const { width, height } = useWindowDimensions()
  const [markerPoint, setMarkerPoint] = useState<Point>({ x: 0, y: 0 })
  const visibility = useSharedValue(0)
  const markerStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ scale: 1.3 - 0.3 * visibility.get() }],
  }))

  function focusAt(point: Point): void {
    const timing = {
      duration: MOTION_DURATION_MS,
      reduceMotion: ReduceMotion.System,
    }
    setMarkerPoint(point)
    visibility.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, timing),
        withDelay(MARKER_HOLD_MS, withTiming(0, timing))
      )
    )
    onFocus(point)
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('focus')}
      {...buildAccessibilityActions([
        {
          name: 'activate',
          onAction: () => focusAt({ x: width / 2, y: height / 2 }),
        },
      ])}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        focusAt({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
      style={styles.area}
    >
      <Animated.View
        style={[
          styles.marker,
          { left: markerPoint.x, top: markerPoint.y },
          markerStyle,
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: darkColors.accent,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
})
