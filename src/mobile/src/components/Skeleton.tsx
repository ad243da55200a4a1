import { useEffect } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { radius } from './theme'
import { useColors } from './useColors'

const PULSE_DURATION_MS = 800

/** A pulsing block. `style` gives it the size of the content that it replaces. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const colors = useColors()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
    )
  }, [opacity])

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.block,
        { backgroundColor: colors.surfaceVariant },
        style,
        pulseStyle,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card },
})
