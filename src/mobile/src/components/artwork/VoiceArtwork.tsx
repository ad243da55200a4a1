import { Circle, G, Path, Rect } from 'react-native-svg'
import { useColors } from '../useColors'
import { palette } from './palette'

const BAR_HEIGHTS = [8, 22, 38, 18, 50, 30, 12, 34, 20, 6]
const WAVEFORM_PATH = BAR_HEIGHTS.map(
  (height, index) => `M${98 + index * 11} ${56 - height / 2}v${height}`
).join('')

/** A microphone and a speech bubble that holds a waveform. */
export function VoiceArtwork() {
  const { background } = useColors()
  return (
    <>
      <Circle cx={62} cy={116} r={46} fill={palette.lilac} />
      <Path
        d="M96 12h102a22 22 0 0 1 22 22v44a22 22 0 0 1-22 22h-68l-26 20v-20h-8a22 22 0 0 1-22-22v-44a22 22 0 0 1 22-22z"
        fill={palette.accent}
        stroke={background}
        strokeWidth={4}
      />
      <Path d={WAVEFORM_PATH} stroke={palette.black} strokeWidth={5} />
      <G stroke={palette.black} strokeWidth={2.4}>
        <Rect
          x={50}
          y={92}
          width={18}
          height={32}
          rx={9}
          fill={palette.white}
        />
        <Path d="M43 114a16 16 0 0 0 32 0M59 131v9M51 140h16" />
      </G>
    </>
  )
}
