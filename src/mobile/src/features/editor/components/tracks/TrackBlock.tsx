import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import type { TrackLayout } from '../../hooks/useTrackLayout'
import { BLOCK_GAP, BLOCK_RADIUS, type Track } from './metrics'

export type TrackGeometry = {
  layout: DerivedValue<TrackLayout>
  frameWidth: SharedValue<number>
  drawnFrameWidth: number
}

type TrackBlockProps = ViewProps & {
  /** The id of the segment or line that the block spans. */
  blockId: string
  track: Track
  geometry: TrackGeometry
  /** Drawn at `drawnFrameWidth` from the start of the clip or take. */
  media?: ReactNode
}

/** A block that follows trims and zoom on the UI thread. */
export function TrackBlock({
  blockId,
  track,
  geometry: { layout, frameWidth, drawnFrameWidth },
  media,
  style,
  children,
  ...viewProps
}: TrackBlockProps) {
  const blockStyle = useAnimatedStyle(() => {
    const block = layout.get().blocks[blockId]
    if (!block) {
      return { left: 0, width: 0 }
    }
    return {
      left: block.startFrame * frameWidth.get() + BLOCK_GAP / 2,
      width: Math.max(
        1,
        (block.endFrame - block.startFrame) * frameWidth.get() - BLOCK_GAP
      ),
    }
  })
  const mediaStyle = useAnimatedStyle(() => {
    const skippedFrameCount =
      layout.get().blocks[blockId]?.skippedFrameCount ?? 0
    return {
      transform: [
        { translateX: -skippedFrameCount * frameWidth.get() },
        { scaleX: frameWidth.get() / drawnFrameWidth },
      ],
    }
  })

  return (
    <Animated.View {...viewProps} style={[styles.target, track, blockStyle]}>
      <View style={[styles.block, style]}>
        {media ? (
          <Animated.View style={[styles.media, mediaStyle]}>
            {media}
          </Animated.View>
        ) : null}
        {children}
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  block: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: BLOCK_RADIUS,
  },
  media: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    transformOrigin: 'left',
  },
})
