import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { fonts, MAX_CONTROL_FONT_SCALE } from '@/components/theme'
import { formatClockTime } from '@/utils/formatTime'
import { FRAME_RATE } from '../../timeline/frames'
import { RULER_HEIGHT } from './metrics'

const MARK_WIDTH = 48

type RulerMarkProps = {
  timeSec: number
  hasLabel: boolean
  frameWidth: SharedValue<number>
}

export const RulerMark = memo(function RulerMark({
  timeSec,
  hasLabel,
  frameWidth,
}: RulerMarkProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: timeSec * FRAME_RATE * frameWidth.get() }],
  }))
  return (
    <Animated.View aria-hidden style={[styles.mark, positionStyle]}>
      <AppText
        variant="label"
        color="textSecondary"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {hasLabel ? formatClockTime(timeSec * 1000) : '·'}
      </AppText>
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: -MARK_WIDTH / 2,
    width: MARK_WIDTH,
    height: RULER_HEIGHT,
    justifyContent: 'center',
  },
  label: { fontFamily: fonts.regular },
})
