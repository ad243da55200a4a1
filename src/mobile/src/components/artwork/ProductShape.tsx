import { G, Path } from 'react-native-svg'
import { palette } from './palette'

// Each shape is centred on the origin and about 36 units high.
const SHAPE_PATHS = {
  bag: {
    body: 'M-12-7h24l2 21a3 3 0 0 1-3 3h-22a3 3 0 0 1-3-3z',
    detail: 'M-6-1v-10a6 6 0 0 1 12 0v10',
  },
  bottle: {
    body: 'M-4-18h8v8c4 1 6 4 6 8v16a4 4 0 0 1-4 4h-12a4 4 0 0 1-4-4v-16c0-4 2-7 6-8z',
    detail: 'M-4-12h8M-10 1h20M-10 11h20',
  },
  mug: {
    body: 'M-14-6h22v16a7 7 0 0 1-7 7h-8a7 7 0 0 1-7-7z',
    detail: 'M8-2h3a5.5 5.5 0 0 1 0 11h-3M-7-17v5M1-17v5',
  },
}

type ProductShapeProps = {
  name: keyof typeof SHAPE_PATHS
  x: number
  y: number
  scale?: number
}

export function ProductShape({ name, x, y, scale = 1 }: ProductShapeProps) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      stroke={palette.black}
      strokeWidth={2.2 / scale}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={SHAPE_PATHS[name].body} fill={palette.white} />
      <Path d={SHAPE_PATHS[name].detail} fill="none" />
    </G>
  )
}
