import { StyleSheet, View } from 'react-native'
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated'
import type { Clip } from '@/api/generated/model'
import { MOTION_DURATION_MS } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { ClipFrame } from '@/features/clips/components/ClipFrame'
import { OUTPUT_ASPECT_RATIO } from '@/features/editor/timeline/frames'

type CropPreviewProps = { clip: Clip; centerX: number; height: number }

/** A frame of a wide clip, shaded outside the part that the ad keeps. */
export function CropPreview({ clip, centerX, height }: CropPreviewProps) {
  const colors = useColors()
  const width = (height * clip.width) / clip.height
  const cropWidth = height * OUTPUT_ASPECT_RATIO
  const cropLeft = clamp(centerX * width - cropWidth / 2, 0, width - cropWidth)
  const maskStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(cropLeft, { duration: MOTION_DURATION_MS }) },
    ],
  }))
  const shadeStyle = { width, backgroundColor: colors.backdrop }

  return (
    <View style={styles.picture}>
      <ClipFrame
        clip={clip}
        timeMs={clip.duration_ms / 2}
        width={width}
        height={height}
      />
      <Animated.View style={[styles.mask, { left: -width }, maskStyle]}>
        <View style={shadeStyle} />
        <View
          style={[
            styles.crop,
            { width: cropWidth, borderColor: colors.accent },
          ]}
        />
        <View style={shadeStyle} />
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', borderRadius: 6, overflow: 'hidden' },
  mask: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  crop: { borderWidth: 2 },
})
