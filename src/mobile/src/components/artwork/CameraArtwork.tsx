import { Circle, G, Path, Rect } from 'react-native-svg'
import { palette } from './palette'
import { ProductShape } from './ProductShape'

/** A phone that has a product in its viewfinder. */
export function CameraArtwork() {
  return (
    <>
      <Circle cx={72} cy={102} r={48} fill={palette.lilac} />
      <Circle cx={172} cy={64} r={40} fill={palette.accent} />
      <G transform="rotate(6 120 85)">
        <Rect
          x={76}
          y={6}
          width={88}
          height={158}
          rx={17}
          fill={palette.gray}
        />
        <Rect
          x={81}
          y={11}
          width={78}
          height={116}
          rx={12}
          fill={palette.peach}
        />
        <Path d="M111 20h18" stroke={palette.gray} strokeWidth={6} />
        <Path
          d="M91 50v-10h10M139 40h10v10M149 98v10h-10M101 108h-10v-10"
          stroke={palette.black}
          strokeWidth={2.2}
        />
        <ProductShape name="bottle" x={120} y={74} scale={1.35} />
        <Circle
          cx={120}
          cy={145}
          r={12}
          stroke={palette.white}
          strokeWidth={2}
        />
        <Circle cx={120} cy={145} r={8} fill={palette.accent} />
      </G>
    </>
  )
}
