import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'
import { useCachedMedia } from '@/api/mediaCache'
import { useColors } from '@/components/useColors'
import { computeSpriteLayout, type SpriteClip } from '../utils/spriteLayout'

type ClipFrameProps = {
  clip: SpriteClip
  timeMs: number
  width: number
  height: number
  /** The crop's centre as a fraction of the frame's width. Defaults to 0.5. */
  centerX?: number
  style?: StyleProp<ViewStyle>
}

/** The filmstrip's frame at `timeMs`, cropped to `width` and `height`. */
export function ClipFrame({
  clip,
  timeMs,
  width,
  height,
  centerX,
  style,
}: ClipFrameProps) {
  const backgroundColor = useColors().surfaceVariant
  const { uri } = useCachedMedia(clip.filmstrip_url)
  return (
    <View
      aria-hidden
      style={[styles.viewport, { width, height, backgroundColor }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="stretch"
          // Android would otherwise downscale the sprite when it decodes it.
          resizeMethod="none"
          fadeDuration={0}
          style={[
            styles.sprite,
            computeSpriteLayout(clip, timeMs, { width, height }, centerX),
          ]}
        />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', pointerEvents: 'none' },
  sprite: { position: 'absolute' },
})
