import VideoOff from 'lucide-react-native/icons/video-off'
import { StyleSheet, View } from 'react-native'
import type { Clip, Segment } from '@/api/generated/model'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { ClipFrame } from '@/features/clips/components/ClipFrame'
import { getWindowCenterX } from '../timeline/crop'

type SegmentThumbnailProps = {
  segment: Segment
  /** Undefined when the clip was deleted. */
  clip: Clip | undefined
  width: number
  height: number
}

export function SegmentThumbnail({
  segment,
  clip,
  width,
  height,
}: SegmentThumbnailProps) {
  const colors = useColors()
  const backgroundColor = clip ? colors.surfaceVariant : colors.errorSurface
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height, backgroundColor }]}
    >
      {clip ? (
        <ClipFrame
          clip={clip}
          timeMs={(segment.in_ms + segment.out_ms) / 2}
          width={width}
          height={height}
          centerX={getWindowCenterX(segment)}
        />
      ) : (
        <VideoOff size={18} color={colors.error} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
})
