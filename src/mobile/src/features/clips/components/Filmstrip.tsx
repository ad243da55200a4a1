import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SpriteClip } from '../utils/spriteLayout'
import { ClipFrame } from './ClipFrame'

export const FILMSTRIP_FRAME_ASPECT_RATIO = 2 / 3

type FilmstripProps = {
  clip: SpriteClip
  inMs: number
  outMs: number
  width: number
  height: number
  centerX?: number
}

/** Fills `width` with frames of the clip's range from `inMs` to `outMs`. */
export const Filmstrip = memo(function Filmstrip({
  clip,
  inMs,
  outMs,
  width,
  height,
  centerX,
}: FilmstripProps) {
  const frameWidth = Math.round(height * FILMSTRIP_FRAME_ASPECT_RATIO)
  const frameCount = Math.ceil(width / frameWidth)
  return (
    <View style={[styles.strip, { width, height }]}>
      {Array.from({ length: frameCount }, (_, index) => (
        <ClipFrame
          key={index}
          clip={clip}
          timeMs={inMs + ((index + 0.5) / frameCount) * (outMs - inMs)}
          width={frameWidth}
          height={height}
          centerX={centerX}
        />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', overflow: 'hidden' },
})
