import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { usePulse } from '@/components/usePulse'

/** Briefly enlarges and tints an ad's card each time a render finishes. */
export function ReadyHighlight({
  renderVersion,
  children,
}: PropsWithChildren<{ renderVersion: number }>) {
  const colors = useColors()
  const pulse = usePulse(renderVersion)
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pulse.get(), [0, 1], [1, 1.025]) }],
  }))
  const tintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pulse.get(), [0, 1], [0, 0.24]),
  }))

  return (
    <Animated.View style={scaleStyle}>
      {children}
      <Animated.View
        style={[styles.tint, { backgroundColor: colors.accent }, tintStyle]}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
})
