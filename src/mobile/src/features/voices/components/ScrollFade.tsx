import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useColors } from '@/components/useColors'

/** Covers its parent, and fades text into the background at the top and bottom. */
export function ScrollFade() {
  const { background } = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} />
            <Stop offset={0.04} stopColor={background} stopOpacity={0} />
            <Stop offset={0.9} stopColor={background} stopOpacity={0} />
            <Stop offset={1} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { pointerEvents: 'none' },
})
