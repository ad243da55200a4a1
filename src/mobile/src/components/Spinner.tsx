import LoaderCircle from 'lucide-react-native/icons/loader-circle'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import type { ColorName } from './theme'
import { useColors } from './useColors'

const ROTATION_TIMING = { duration: 900, easing: Easing.linear }

type SpinnerProps = { size?: number; color?: ColorName }

export function Spinner({ size = 18, color = 'text' }: SpinnerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const angle = useSharedValue(0)
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get()}deg` }],
  }))

  useEffect(() => {
    angle.set(withRepeat(withTiming(360, ROTATION_TIMING), -1))
  }, [angle])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.spinner, rotationStyle]}
    >
      <LoaderCircle size={size} strokeWidth={2.4} color={colors[color]} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
})
