import { Circle, G, Path, Rect } from 'react-native-svg'
import { useColors } from '../useColors'
import { palette } from './palette'
import { ProductShape } from './ProductShape'

const FRAME = { y: 54, width: 62, height: 62, rx: 7 }

/** A filmstrip with trim handles around its middle frame. */
export function ClipsArtwork() {
  const { surfaceVariant } = useColors()
  return (
    <>
      <Circle cx={120} cy={85} r={80} fill={surfaceVariant} opacity={0.7} />
      <G transform="rotate(-7 120 85)">
        <Rect
          x={10}
          y={35}
          width={220}
          height={100}
          rx={14}
          fill={palette.gray}
        />
        <Path
          d="M24 44h194M24 126h194"
          stroke={palette.white}
          strokeWidth={4}
          strokeDasharray="5 12"
        />
        <Rect {...FRAME} x={18} fill={palette.lilac} />
        <Rect {...FRAME} x={160} fill={palette.sky} />
        <Rect
          x={77}
          y={49}
          width={86}
          height={72}
          rx={10}
          fill={palette.accent}
        />
        <Rect {...FRAME} x={89} fill={palette.peach} />
        <Path
          d="M83 77v16M157 77v16"
          stroke={palette.black}
          strokeWidth={2.5}
        />
        <ProductShape name="bottle" x={48} y={85} />
        <ProductShape name="mug" x={120} y={85} scale={1.1} />
        <ProductShape name="bag" x={192} y={85} />
      </G>
    </>
  )
}
