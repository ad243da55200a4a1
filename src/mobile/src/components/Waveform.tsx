import Svg, { Path } from 'react-native-svg'

const BAR_WIDTH = 2.5
const BAR_STEP = 5

type WaveformProps = {
  /** Levels from 0 to 1, resampled to the number of bars that fit `width`. */
  levels: readonly number[]
  width: number
  height: number
  color: string
  /** Bars after this fraction of the width take `remainingColor`. */
  progress?: number
  remainingColor?: string
}

export function Waveform({
  levels,
  width,
  height,
  color,
  progress = 1,
  remainingColor = color,
}: WaveformProps) {
  const barCount = Math.max(0, Math.floor(width / BAR_STEP))
  const barPaths = Array.from({ length: barCount }, (_, index) => {
    const level = levels[Math.floor((index / barCount) * levels.length)] ?? 0
    const barHeight = Math.max(1, level * (height - BAR_WIDTH))
    return `M${(index + 0.5) * BAR_STEP} ${(height - barHeight) / 2}v${barHeight}`
  })
  const playedCount = Math.round(progress * barCount)

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    >
      <Path d={barPaths.slice(0, playedCount).join('')} stroke={color} />
      <Path d={barPaths.slice(playedCount).join('')} stroke={remainingColor} />
    </Svg>
  )
}
