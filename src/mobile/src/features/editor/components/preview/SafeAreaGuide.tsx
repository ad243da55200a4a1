import { StyleSheet, View } from 'react-native'
import Svg, { Polygon } from 'react-native-svg'
import { useConfig } from '@/api/useConfig'
import { useColors } from '@/components/useColors'
import { OUTPUT_HEIGHT, OUTPUT_WIDTH } from '../../timeline/frames'

/** Outlines the area that the controls of TikTok, Reels and Shorts leave clear. */
export function SafeAreaGuide() {
  const colors = useColors()
  const rectangles = useConfig().safe_area
  const rightPoints = rectangles.flatMap(({ x, y, width, height }) => [
    `${x + width},${y}`,
    `${x + width},${y + height}`,
  ])
  const leftPoints = rectangles.flatMap(({ x, y, height }) => [
    `${x},${y}`,
    `${x},${y + height}`,
  ])
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${OUTPUT_WIDTH} ${OUTPUT_HEIGHT}`}
      >
        <Polygon
          points={[...rightPoints, ...leftPoints.reverse()].join(' ')}
          fill="none"
          stroke={colors.onScrim}
          strokeDasharray="4 3"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  guide: { opacity: 0.55, pointerEvents: 'none' },
})
