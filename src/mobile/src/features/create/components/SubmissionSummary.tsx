import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { CardFan } from '@/components/CardFan'
import { FadeIn } from '@/components/FadeIn'
import { RemoteImage } from '@/components/RemoteImage'
import { spacing } from '@/components/theme'
import { useDraft, useDraftOptions } from '../draftStore'
import { computeAdCredits } from '../utils/estimate'
import type { FootageItem } from '../utils/footage'
import { FootageThumbnail } from './FootageThumbnail'

const WINDOW_HEIGHT_RATIO = 0.25

type SubmissionSummaryProps = { footage: FootageItem[]; isClonedVoice: boolean }

/** Replaces the options once Create has been pressed, so that they cannot change. */
export function SubmissionSummary({
  footage,
  isClonedVoice,
}: SubmissionSummaryProps) {
  const { t } = useTranslation('create')
  const { prices } = useConfig()
  const fanHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO
  const productName = useDraft((draft) => draft.productValues.name)
  const { variantCount: count, targetLengthSec: seconds } = useDraftOptions()
  const credits = count * computeAdCredits(prices, seconds, isClonedVoice)
  const [center, left = center, right = left] = footage.map((item) => (
    // The placeholder shows for an unsent recording, which has no thumbnail.
    <RemoteImage
      key={item.selection.clipId}
      url={null}
      style={StyleSheet.absoluteFill}
    >
      <FootageThumbnail item={item} style={StyleSheet.absoluteFill} />
    </RemoteImage>
  ))

  return (
    <FadeIn style={styles.container}>
      <CardFan height={fanHeight} left={left} center={center} right={right} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="subtitle"
          align="center"
          numberOfLines={2}
        >
          {productName}
        </AppText>
        <AppText color="textSecondary" align="center" isTabular>
          {t('options.summary', { count, seconds, credits })}
        </AppText>
      </View>
    </FadeIn>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
})
