import { useState } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import Animated, {
  type CSSTransitionProperties,
  useReducedMotion,
} from 'react-native-reanimated'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

// The opacity is not animated, so that the shortest tap still shows.
const SCALE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: 150,
  transitionTimingFunction: 'ease-out',
}

type TouchableProps = Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> & {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion()
  const [isPressed, setIsPressed] = useState(false)
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        SCALE_TRANSITION,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.97 }] },
})
