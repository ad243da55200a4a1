import { Circle, G, Path, Rect } from 'react-native-svg'
import { useColors } from '../useColors'
import { palette } from './palette'
import { ProductShape } from './ProductShape'

const TILE = { width: 62, height: 66, rx: 11 }

/** A grid of photos with one video lifted out of it. */
export function PhotoLibraryArtwork() {
  const { background, surfaceVariant } = useColors()
  return (
    <>
      <Rect {...TILE} x={21} y={24} fill={palette.sky} />
      <Rect {...TILE} x={157} y={24} fill={palette.peach} />
      <Rect {...TILE} x={21} y={96} fill={surfaceVariant} />
      <Rect {...TILE} x={89} y={96} fill={palette.lilac} />
      <Rect {...TILE} x={157} y={96} fill={surfaceVariant} />
      <G fill={palette.white} stroke={palette.black} strokeWidth={2.2}>
        <Circle cx={62} cy={44} r={5} />
        <Path d="M33 74l13-21 9 13 6-7 10 15z" />
      </G>
      <ProductShape name="bag" x={189} y={57} />
      <ProductShape name="mug" x={120} y={129} />
      <G transform="rotate(-6 120 46)">
        <Rect
          x={83}
          y={6}
          width={74}
          height={80}
          rx={14}
          fill={palette.accent}
          stroke={background}
          strokeWidth={4}
        />
        <Path
          d="M113 35l19 11-19 11z"
          fill={palette.black}
          stroke={palette.black}
          strokeWidth={4}
        />
      </G>
    </>
  )
}
