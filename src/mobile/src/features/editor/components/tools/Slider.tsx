import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { v4 as createUuid } from 'uuid'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { AppText } from '@/components/AppText'
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '@/components/theme'
import { useColors } from '@/components/useColors'
import { useHapticTrigger } from '../../hooks/useHapticTrigger'

const THUMB_SIZE = 24
const STEPS_PER_UNIT = 20

type SliderProps = {
  label: string
  value: number
  min: number
  max: number
  formatValue: (value: number) => string
  /** Called at each step. The steps of one gesture share a `mergeKey`. */
  onChange: (value: number, mergeKey?: string) => void
  onRelease?: () => void
}

export function Slider({
  label,
  value,
  min,
  max,
  formatValue,
  onChange,
  onRelease,
}: SliderProps) {
  const colors = useColors()
  const triggerHaptic = useHapticTrigger()
  const [travelWidth, setTravelWidth] = useState(0)
  const [mergeKey, setMergeKey] = useState(() => createUuid())
  const thumbValue = useSharedValue(value)
  const isDragging = useSharedValue(false)

  // During a drag, `value` lags behind the thumb. A release renews `mergeKey`.
  useEffect(() => {
    if (!isDragging.get()) {
      thumbValue.set(value)
    }
  }, [isDragging, thumbValue, value, mergeKey])

  const reportStep = (steppedValue: number) => {
    triggerHaptic('selection')
    onChange(steppedValue, mergeKey)
  }
  const reportRelease = () => {
    setMergeKey(createUuid())
    onRelease?.()
  }

  const roundToStep = (exactValue: number) => {
    'worklet'
    return clamp(
      Math.round(exactValue * STEPS_PER_UNIT) / STEPS_PER_UNIT,
      min,
      max
    )
  }
  const moveThumb = ({ x }: { x: number }) => {
    'worklet'
    isDragging.set(true)
    const steppedValue = roundToStep(
      min + ((x - THUMB_SIZE / 2) / travelWidth) * (max - min)
    )
    if (steppedValue !== thumbValue.get()) {
      thumbValue.set(steppedValue)
      scheduleOnRN(reportStep, steppedValue)
    }
  }
  const releaseThumb = () => {
    'worklet'
    isDragging.set(false)
    scheduleOnRN(reportRelease)
  }
  const dragGesture = usePanGesture({
    activeOffsetX: [-4, 4],
    onUpdate: moveThumb,
    onDeactivate: releaseThumb,
  })
  const tapGesture = useTapGesture({
    maxDistance: 8,
    onActivate: moveThumb,
    onDeactivate: releaseThumb,
  })
  const gesture = useCompetingGestures(dragGesture, tapGesture)

  const fillStyle = useAnimatedStyle(() => ({
    width: ((thumbValue.get() - min) / (max - min)) * travelWidth,
  }))

  return (
    <View style={styles.row}>
      <AppText aria-hidden>{label}</AppText>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min * 100}
          aria-valuemax={max * 100}
          aria-valuenow={Math.round(value * 100)}
          aria-valuetext={formatValue(value)}
          {...buildAccessibilityActions([
            {
              name: 'increment',
              onAction: () => onChange(roundToStep(value + 1 / STEPS_PER_UNIT)),
            },
            {
              name: 'decrement',
              onAction: () => onChange(roundToStep(value - 1 / STEPS_PER_UNIT)),
            },
          ])}
          onLayout={({ nativeEvent }) =>
            setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)
          }
          style={styles.control}
        >
          <View
            style={[
              styles.bar,
              styles.track,
              { backgroundColor: colors.outline },
            ]}
          />
          <Animated.View
            style={[styles.bar, { backgroundColor: colors.primary }, fillStyle]}
          />
          <View style={[styles.thumb, { backgroundColor: colors.text }]} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="bodyStrong"
        align="right"
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  control: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  bar: { height: 4, borderRadius: radius.pill },
  track: { position: 'absolute', left: 0, right: 0 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
  // Fits the longest value, so that the track keeps its width during a drag.
  value: { minWidth: 56 },
})
