import Copy from 'lucide-react-native/icons/copy'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import type { Ad } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { AppText, typography } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { ErrorBanner } from '@/components/ErrorBanner'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { useColors } from '@/components/useColors'
import { ChargeButton } from '@/features/credits/components/ChargeButton'
import { useServices } from '@/services/ServicesContext'
import { useCaption } from '../hooks/useCaption'

const NEAR_LIMIT_RATIO = 0.9

type CaptionCardProps = {
  ad: Ad
  /** Shows two lines, and the character count only near the limit. */
  isCompact: boolean
}

export function CaptionCard({ ad, isCompact }: CaptionCardProps) {
  const { t } = useTranslation('finish')
  const colors = useColors()
  const { clipboard } = useServices()
  const { limits, prices } = useConfig()
  const caption = useCaption(ad)
  const isNearLimit =
    caption.text.length > limits.caption_max_length * NEAR_LIMIT_RATIO

  function copyCaption(): void {
    clipboard.setText(caption.text)
    showToast(t('caption.copied'))
  }

  return (
    <Card style={styles.card}>
      <TextInput
        aria-label={t('caption.label')}
        value={caption.text}
        onChangeText={caption.setText}
        readOnly={caption.isGenerating}
        placeholder={t('caption.placeholder')}
        placeholderTextColor={colors.textSecondary}
        maxLength={limits.caption_max_length}
        keyboardAppearance="dark"
        multiline
        style={[
          typography.body,
          styles.input,
          isCompact && styles.compactInput,
          { color: colors.text },
        ]}
      />
      {caption.hasJobFailed && (
        <Banner
          tone="error"
          message={t('caption.failed')}
          style={styles.banner}
        />
      )}
      <ErrorBanner error={caption.error} style={styles.banner} />
      <View style={styles.toolbar}>
        {(!isCompact || isNearLimit) && (
          <AppText
            variant="secondary"
            color="textSecondary"
            isTabular
            style={styles.counter}
          >
            {t('caption.length', {
              length: caption.text.length,
              maxLength: limits.caption_max_length,
            })}
          </AppText>
        )}
        {caption.undoGeneration && (
          <IconButton
            icon={Undo2}
            variant="tonal"
            label={t('caption.undo')}
            onPress={caption.undoGeneration}
          />
        )}
        <IconButton
          icon={Copy}
          variant="tonal"
          label={t('caption.copy')}
          onPress={copyCaption}
          isDisabled={!caption.text}
        />
        <ChargeButton
          label={t('caption.generate')}
          icon={isCompact ? undefined : Sparkles}
          variant="secondary"
          size="small"
          creditAmount={prices.caption_credits}
          onPress={caption.generateText}
          isLoading={caption.isGenerating}
          style={styles.generateButton}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  input: {
    minHeight: 60,
    maxHeight: 140,
    padding: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compactInput: { minHeight: 40, maxHeight: 80 },
  banner: { marginLeft: -spacing.xs },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  counter: { flexGrow: 1 },
  // The longer offline label takes a second line instead of a second row.
  generateButton: { maxWidth: 212 },
})
