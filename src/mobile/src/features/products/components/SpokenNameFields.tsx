import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Speech from 'lucide-react-native/icons/speech'
import { useState } from 'react'
import { type Control, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Product } from '@/api/generated/model'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { ProductValues } from '../productValues'
import { ProductTextField } from './ProductTextField'
import { SpokenNameSheet } from './SpokenNameSheet'

type SpokenNameFieldsProps = {
  control: Control<ProductValues>
  record: Product | undefined
  voiceId: string | null
}

export function SpokenNameFields({
  control,
  record,
  voiceId,
}: SpokenNameFieldsProps) {
  const { t } = useTranslation('products')
  const colors = useColors()
  const [name, shortName] = useWatch({ control, name: ['name', 'short_name'] })
  const {
    field: { value: spokenName, onChange: setSpokenName },
  } = useController({ control, name: 'spoken_name' })
  // The form saves each keystroke, and each saved `spoken_name` re-voices ads.
  const [unsavedSpelling, setUnsavedSpelling] = useState('')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const defaultShortName = record?.suggested_short_name || name.trim()

  function openSheet(): void {
    setUnsavedSpelling(spokenName)
    setIsSheetVisible(true)
  }

  function saveSpelling(): void {
    setSpokenName(unsavedSpelling.trim())
    setIsSheetVisible(false)
  }

  return (
    <View style={styles.container}>
      <SectionHeader variant="bodyStrong" title={t('speech.title')} />
      <ProductTextField
        control={control}
        name="short_name"
        placeholder={defaultShortName || t('placeholders.short_name')}
        returnKeyType="done"
      />
      <Card style={styles.card}>
        <ListRow
          icon={Speech}
          title={t('fields.spoken_name')}
          description={spokenName || t('speech.description')}
          trailing={<ChevronRight size={18} color={colors.textSecondary} />}
          onPress={openSheet}
        />
      </Card>
      <SpokenNameSheet
        isVisible={isSheetVisible}
        spelling={unsavedSpelling}
        writtenName={shortName.trim() || defaultShortName}
        voiceId={voiceId}
        finishedAdCount={record?.finished_ad_count ?? 0}
        onChangeSpelling={setUnsavedSpelling}
        onSave={saveSpelling}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.xs },
  card: { paddingVertical: 0, borderRadius: radius.input },
})
