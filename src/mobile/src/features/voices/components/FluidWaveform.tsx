import { useState } from 'react'
import { View } from 'react-native'
import { useColors } from '@/components/useColors'
import { Waveform } from '@/components/Waveform'

type FluidWaveformProps = { levels: number[]; height: number; progress: number }

/** An accent waveform for dark surfaces, as wide as its parent. */
export function FluidWaveform({
  levels,
  height,
  progress,
}: FluidWaveformProps) {
  const colors = useColors()
  const [width, setWidth] = useState(0)
  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Waveform
        levels={levels}
        width={width}
        height={height}
        progress={progress}
        color={colors.accent}
        remainingColor={colors.outline}
      />
    </View>
  )
}
