import { clamp } from 'react-native-reanimated'
import type { Clip } from '@/api/generated/model'

export type SpriteClip = Pick<
  Clip,
  'duration_ms' | 'width' | 'height' | 'filmstrip_url' | 'filmstrip_frame_count'
>

type Size = { width: number; height: number }

/**
 * Positions the sprite so that its frame at `timeMs` covers `viewport`, centred
 * on `centerX`, a fraction of the frame's width.
 */
export function computeSpriteLayout(
  clip: SpriteClip,
  timeMs: number,
  viewport: Size,
  centerX = 0.5
): Size & { left: number; top: number } {
  const frameCount = clip.filmstrip_frame_count
  const frameIndex = clamp(
    Math.floor((timeMs / clip.duration_ms) * frameCount),
    0,
    frameCount - 1
  )
  const scale = Math.max(
    viewport.width / clip.width,
    viewport.height / clip.height
  )
  const frameWidth = clip.width * scale
  const frameHeight = clip.height * scale
  const cropLeft = clamp(
    centerX * frameWidth - viewport.width / 2,
    0,
    frameWidth - viewport.width
  )
  return {
    width: frameWidth * frameCount,
    height: frameHeight,
    left: -cropLeft - frameIndex * frameWidth,
    top: (viewport.height - frameHeight) / 2,
  }
}
