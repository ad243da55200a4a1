import { Circle, G, Path, Rect } from 'react-native-svg'
import { useColors } from '../useColors'
import { palette } from './palette'
import { ProductShape } from './ProductShape'

const ROWS = [
  { shapeName: 'bottle', fill: palette.lilac, y: 12 },
  { shapeName: 'mug', fill: palette.peach, y: 63 },
  { shapeName: 'bag', fill: palette.sky, y: 114 },
] as const

/** A magnifier over a list of products. */
export function SearchArtwork() {
  const colors = useColors()
  return (
    <>
      {ROWS.map(({ shapeName, fill, y }) => (
        <G key={shapeName} transform={`translate(28 ${y})`}>
          <Rect width={164} height={44} rx={12} fill={colors.surfaceVariant} />
          <Rect x={5} y={5} width={34} height={34} rx={8} fill={fill} />
          <ProductShape name={shapeName} x={22} y={22} scale={0.62} />
          <Path
            d="M51 17h62M51 28h38"
            stroke={colors.outline}
            strokeWidth={4}
          />
        </G>
      ))}
      <G stroke={colors.text}>
        <Path d="M188 112l24 26" strokeWidth={11} />
        <Circle cx={164} cy={85} r={34} fill={palette.accent} strokeWidth={6} />
      </G>
      <Path
        d="M154 75l20 20M174 75l-20 20"
        stroke={palette.black}
        strokeWidth={4}
      />
    </>
  )
}
