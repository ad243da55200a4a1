import { type PropsWithChildren, useEffect } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { MOTION_DURATION_MS } from './theme'

const START_OFFSET = 6

/** Fades and lifts its children into view when it mounts. */
export function FadeIn({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const progress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }))

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }))
  }, [progress])

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  )
}
