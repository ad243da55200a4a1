import { Circle, Path, Rect } from 'react-native-svg'
import { useColors } from '../useColors'
import { palette } from './palette'
import { ProductShape } from './ProductShape'

const SEGMENT = { y: 56, height: 64, rx: 11 }
const BAR_HEIGHTS = [4, 10, 14, 6, 12, 16, 8, 3, 10, 14, 6, 12, 4, 10, 5]
const WAVEFORM_PATH = BAR_HEIGHTS.map(
  (height, index) => `M${30 + index * 8} ${140 - height / 2}v${height}`
).join('')

/** An ad's text, segment and voice tracks under a playhead. */
export function TimelineArtwork() {
  const { text } = useColors()
  return (
    <>
      <Rect x={44} y={26} width={92} height={24} rx={8} fill={palette.lilac} />
      <Path d="M57 38h24M89 38h34" stroke={palette.black} strokeWidth={4} />
      <Rect {...SEGMENT} x={16} width={60} fill={palette.peach} />
      <Rect {...SEGMENT} x={81} width={78} fill={palette.accent} />
      <Rect {...SEGMENT} x={164} width={60} fill={palette.sky} />
      <ProductShape name="bottle" x={46} y={88} />
      <ProductShape name="mug" x={116} y={88} />
      <ProductShape name="bag" x={194} y={88} />
      <Rect x={16} y={126} width={156} height={28} rx={9} fill={palette.mint} />
      <Path d={WAVEFORM_PATH} stroke={palette.black} strokeWidth={2.5} />
      <Path d="M150 14v148" stroke={text} strokeWidth={3} />
      <Circle cx={150} cy={13} r={6} fill={text} />
    </>
  )
}
