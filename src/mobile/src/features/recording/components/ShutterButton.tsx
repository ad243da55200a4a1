import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { darkColors, MOTION_DURATION_MS, radius } from '@/components/theme'
import { Touchable } from '@/components/Touchable'

const RING_SIZE = 80
const DOT_SIZE = 62

type ShutterButtonProps = {
  isRecording: boolean
  isDisabled: boolean
  onPress: () => void
}

export function ShutterButton({
  isRecording,
  isDisabled,
  onPress,
}: ShutterButtonProps) {
  const { t } = useTranslation('recording')
  const dotStyle = useAnimatedStyle(() => {
    const timing = { duration: MOTION_DURATION_MS }
    return {
      borderRadius: withTiming(
        isRecording ? radius.button : DOT_SIZE / 2,
        timing
      ),
      transform: [{ scale: withTiming(isRecording ? 0.5 : 1, timing) }],
    }
  })

  return (
    <Touchable
      aria-label={t(isRecording ? 'stop' : 'start')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.dot, dotStyle]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: darkColors.onScrim,
    borderRadius: radius.pill,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, backgroundColor: '#F04438' },
  disabled: { opacity: 0.4 },
})
