import Focus from 'lucide-react-native/icons/focus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated'
import type { Clip } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { SwitchRow } from '@/components/SwitchRow'
import { MOTION_DURATION_MS, radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { ClipFrame } from '@/features/clips/components/ClipFrame'
import { OUTPUT_ASPECT_RATIO } from '@/features/editor/timeline/frames'
import { updateDraftClip } from '../draftClipActions'

const FRAME_HEIGHT = 64
const CROP_WIDTH = FRAME_HEIGHT * OUTPUT_ASPECT_RATIO

type CropNoticeProps = { clip: Clip; followProduct: boolean; centerX: number }

/** Shows the part of a wide clip that the ad keeps, and offers to move it. */
export function CropNotice({ clip, followProduct, centerX }: CropNoticeProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  const frameWidth = (FRAME_HEIGHT * clip.width) / clip.height
  const cropLeft = clamp(
    centerX * frameWidth - CROP_WIDTH / 2,
    0,
    frameWidth - CROP_WIDTH
  )
  const maskStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(cropLeft, { duration: MOTION_DURATION_MS }) },
    ],
  }))
  const shadeStyle = { width: frameWidth, backgroundColor: colors.backdrop }
  const backgroundColor = followProduct
    ? colors.surfaceVariant
    : colors.warningSurface

  return (
    <>
      <View style={[styles.notice, { backgroundColor }]}>
        <View style={styles.picture}>
          <ClipFrame
            clip={clip}
            timeMs={clip.duration_ms / 2}
            width={frameWidth}
            height={FRAME_HEIGHT}
          />
          <Animated.View
            style={[styles.mask, { left: -frameWidth }, maskStyle]}
          >
            <View style={shadeStyle} />
            <View style={[styles.crop, { borderColor: colors.accent }]} />
            <View style={shadeStyle} />
          </Animated.View>
        </View>
        <AppText
          variant="secondary"
          color={followProduct ? 'text' : 'warning'}
          style={styles.message}
        >
          {t(followProduct ? 'footage.crop.following' : 'footage.crop.warning')}
        </AppText>
      </View>
      <SwitchRow
        icon={Focus}
        label={t('footage.crop.follow')}
        labelVariant="secondary"
        value={followProduct}
        onChange={(value) => updateDraftClip(clip.id, { followProduct: value })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.input,
  },
  picture: { borderRadius: 6, overflow: 'hidden' },
  mask: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  crop: { width: CROP_WIDTH, borderWidth: 2 },
  message: { flex: 1 },
})
