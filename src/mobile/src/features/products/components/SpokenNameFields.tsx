import { type Control, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'
import { PronunciationPreviewButton } from '@/features/voices/components/PronunciationPreviewButton'
import type { ProductValues } from '../productValues'
import { ProductTextField } from './ProductTextField'

type SpokenNameFieldsProps = {
  control: Control<ProductValues>
  /** The short name that the server uses while the field is empty. */
  suggestedShortName: string | undefined
  voiceId: string | null
}

export function SpokenNameFields({
  control,
  suggestedShortName,
  voiceId,
}: SpokenNameFieldsProps) {
  const { t } = useTranslation('products')
  const [name, shortName, spokenName] = useWatch({
    control,
    name: ['name', 'short_name', 'spoken_name'],
  })
  const defaultShortName = suggestedShortName || name.trim()

  return (
    <View style={styles.container}>
      <SectionHeader variant="bodyStrong" title={t('speech.title')} />
      <ProductTextField
        control={control}
        name="short_name"
        placeholder={defaultShortName || t('placeholders.short_name')}
      />
      <ProductTextField
        control={control}
        name="spoken_name"
        placeholder={t('placeholders.spoken_name')}
        hint={t('speech.hint')}
        autoCorrect={false}
        autoCapitalize="none"
        trailing={
          <PronunciationPreviewButton
            text={spokenName.trim() || shortName.trim() || defaultShortName}
            voiceId={voiceId}
          />
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.xs },
})
