import { G, Path, Rect } from 'react-native-svg'
import { useColors } from '../useColors'
import { palette } from './palette'
import { ProductShape } from './ProductShape'

/** Three fanned ads. The front one has a hook and a subtitle. */
export function AdsArtwork() {
  const { background } = useColors()
  return (
    <>
      <G transform="rotate(-9 58 92)">
        <Rect
          x={18}
          y={24}
          width={80}
          height={136}
          rx={12}
          fill={palette.lilac}
        />
        <ProductShape name="bottle" x={47} y={90} scale={1.15} />
      </G>
      <G transform="rotate(9 182 92)">
        <Rect
          x={142}
          y={24}
          width={80}
          height={136}
          rx={12}
          fill={palette.peach}
        />
        <ProductShape name="bag" x={193} y={90} scale={1.15} />
      </G>
      <Rect
        x={74}
        y={2}
        width={92}
        height={160}
        rx={15}
        fill={palette.accent}
        stroke={background}
        strokeWidth={4}
      />
      <Rect x={91} y={22} width={58} height={20} rx={6} fill={palette.white} />
      <G stroke={palette.black} strokeWidth={4}>
        <Path d="M100 32h40M96 126h14M117 126h27M106 136h28" />
        <Path d="M111 69l23 14-23 14z" fill={palette.black} />
      </G>
    </>
  )
}
