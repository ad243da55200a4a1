import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useColors } from './useColors'

type CardFanProps = {
  height: number
  left: ReactNode
  center: ReactNode
  right: ReactNode
}

/** Three overlapping 9:16 cards. */
export function CardFan({ height, left, center, right }: CardFanProps) {
  const colors = useColors()
  const width = (height * 9) / 16
  const cardStyle = {
    width,
    height,
    borderRadius: height / 12,
    backgroundColor: colors.surfaceVariant,
  }

  function getSideStyle(direction: -1 | 1): ViewStyle {
    return {
      transform: [
        { translateX: direction * width * 0.68 },
        { translateY: height * 0.06 },
        { rotate: `${direction * 9}deg` },
        { scale: 0.88 },
      ],
    }
  }

  return (
    <View
      aria-hidden
      style={[styles.fan, { height: height * 1.04, width: width * 2.4 }]}
    >
      <View style={[styles.card, cardStyle, getSideStyle(-1)]}>{left}</View>
      <View style={[styles.card, cardStyle, getSideStyle(1)]}>{right}</View>
      <View
        style={[
          styles.card,
          cardStyle,
          { boxShadow: `0 0 0 3px ${colors.background}` },
        ]}
      >
        {center}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  card: { position: 'absolute', overflow: 'hidden' },
})
