import { type PropsWithChildren, useEffect } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { MOTION_TIMING } from './motion'

const START_TRANSFORMS = {
  slide: { translateY: 6, scale: 1 },
  zoom: { translateY: 0, scale: 0.4 },
}

type FadeInProps = PropsWithChildren<{
  variant?: keyof typeof START_TRANSFORMS
  style?: StyleProp<ViewStyle>
}>

/** Animates its children into view when it mounts. */
export function FadeIn({ variant = 'slide', style, children }: FadeInProps) {
  const { translateY, scale } = START_TRANSFORMS[variant]
  const progress = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [translateY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [scale, 1]) },
    ],
  }))

  useEffect(() => {
    progress.set(withTiming(1, MOTION_TIMING))
  }, [progress])

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  )
}
