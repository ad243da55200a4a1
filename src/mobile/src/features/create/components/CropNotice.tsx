import Focus from 'lucide-react-native/icons/focus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { SwitchRow } from '@/components/SwitchRow'
import { radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { updateDraftClip } from '../draftClipActions'
import { CropPreview } from './CropPreview'

const FRAME_HEIGHT = 64

type CropNoticeProps = { clip: Clip; followProduct: boolean; centerX: number }

/** Shows the part of a wide clip that the ad keeps, and offers to move it. */
export function CropNotice({ clip, followProduct, centerX }: CropNoticeProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  const backgroundColor = followProduct
    ? colors.surfaceVariant
    : colors.warningSurface

  return (
    <>
      <View style={[styles.notice, { backgroundColor }]}>
        <CropPreview clip={clip} centerX={centerX} height={FRAME_HEIGHT} />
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
  message: { flex: 1 },
})
