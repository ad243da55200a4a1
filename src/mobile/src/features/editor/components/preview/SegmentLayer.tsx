import { StyleSheet } from 'react-native'
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated'
import type { Clip } from '@/api/generated/model'
import { ClipFrame } from '@/features/clips/components/ClipFrame'
import type { Playback } from '../../hooks/usePlayback'
import { useSegmentCrop } from '../../hooks/useSegmentCrop'
import {
  computeSourceMs,
  countSegmentFrames,
  OUTPUT_ASPECT_RATIO,
} from '../../timeline/frames'
import type { ScheduledSegment } from '../../timeline/schedule'
import { ClipPlayer, OFFSCREEN_X } from './ClipPlayer'

// The render lowers original sound by 10 dB under the voice.
const DUCKED_VOLUME = 0.32

type SegmentLayerProps = {
  scheduledSegment: ScheduledSegment
  clip: Clip
  playback: Playback
  previewHeight: number
  isCurrent: boolean
  /** Without a player, the layer shows a frame of the clip's filmstrip. */
  hasPlayer: boolean
  isDucked: boolean
}

/** Draws the whole clip frame, transformed so that the crop fills the preview. */
export function SegmentLayer({
  scheduledSegment,
  clip,
  playback,
  previewHeight,
  isCurrent,
  hasPlayer,
  isDucked,
}: SegmentLayerProps) {
  const { segment, startFrame, endFrame } = scheduledSegment
  const { playhead, trim } = playback
  const crop = useSegmentCrop(playback, scheduledSegment, clip)
  const aspectRatio = clip.width / clip.height
  const height = previewHeight * Math.max(1, OUTPUT_ASPECT_RATIO / aspectRatio)
  const width = height * aspectRatio

  const sourceMs = useDerivedValue(() => {
    const activeTrim = trim.get()
    if (activeTrim?.segment.id === segment.id) {
      const lastFrameOffset = countSegmentFrames(activeTrim.segment) - 1
      return computeSourceMs(
        activeTrim.segment,
        activeTrim.edge === 'start' ? 0 : lastFrameOffset
      )
    }
    const frame = clamp(Math.floor(playhead.get()), startFrame, endFrame - 1)
    return computeSourceMs(segment, frame - startFrame)
  })

  const cropStyle = useAnimatedStyle(() => {
    const { x, y, height: cropHeight } = crop.get()
    const scale = previewHeight / (cropHeight * height)
    return {
      transform: [
        { translateX: isCurrent ? -x * width * scale : OFFSCREEN_X },
        { translateY: -y * height * scale },
        { scale },
      ],
    }
  })

  return (
    <Animated.View style={[styles.layer, { width, height }, cropStyle]}>
      <ClipFrame
        clip={clip}
        timeMs={segment.in_ms}
        width={width}
        height={height}
      />
      {hasPlayer && (
        <ClipPlayer
          clip={clip}
          sourceMs={sourceMs}
          isTimelinePlaying={playback.isPlaying}
          isCurrent={isCurrent}
          rate={segment.speed}
          isMuted={!segment.keep_original_sound}
          volume={isDucked ? DUCKED_VOLUME : 1}
        />
      )}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
})
