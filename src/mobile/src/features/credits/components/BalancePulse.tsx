import type { PropsWithChildren } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { usePulse } from '@/components/usePulse'

type BalancePulseProps = PropsWithChildren<{
  balance: number
  style: StyleProp<ViewStyle>
}>

/** Scales its children up and back each time `balance` changes. */
export function BalancePulse({ balance, style, children }: BalancePulseProps) {
  const pulse = usePulse(balance)
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(pulse.get(), [0, 1], [1, 1.16]) }],
  }))
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>
}
