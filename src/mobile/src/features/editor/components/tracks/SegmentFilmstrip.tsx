import { View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import {
  Filmstrip,
  FILMSTRIP_FRAME_ASPECT_RATIO,
} from '@/features/clips/components/Filmstrip'
import { FRAME_RATE } from '../../timeline/frames'
import { VIDEO_TRACK } from './metrics'

const TILE_WIDTH = Math.round(VIDEO_TRACK.height * FILMSTRIP_FRAME_ASPECT_RATIO)

type SegmentFilmstripProps = {
  clip: Clip
  speed: number
  centerX: number
  frameWidth: number
  /** The clip range to cover. */
  startMs: number
  endMs: number
}

/** Tiles count from the start of the clip, so that they hold still during a trim. */
export function SegmentFilmstrip({
  clip,
  speed,
  centerX,
  frameWidth,
  startMs,
  endMs,
}: SegmentFilmstripProps) {
  const tileDurationMs = ((TILE_WIDTH / frameWidth) * speed * 1000) / FRAME_RATE
  const firstTileIndex = Math.floor(Math.max(0, startMs) / tileDurationMs)
  const endTileIndex = Math.ceil(
    Math.min(endMs, clip.duration_ms) / tileDurationMs
  )
  return (
    <View style={{ marginLeft: firstTileIndex * TILE_WIDTH }}>
      <Filmstrip
        clip={clip}
        inMs={firstTileIndex * tileDurationMs}
        outMs={endTileIndex * tileDurationMs}
        width={(endTileIndex - firstTileIndex) * TILE_WIDTH}
        height={VIDEO_TRACK.height}
        centerX={centerX}
      />
    </View>
  )
}
