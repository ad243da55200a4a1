import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'
import { ProductChooser } from '@/features/create/components/ProductChooser'
import { ProductErrorBanner } from '@/features/create/components/ProductErrorBanner'
import { ProductLookup } from '@/features/create/components/ProductLookup'
import { SaveStatus } from '@/features/create/components/SaveStatus'
import { StepHeader } from '@/features/create/components/StepHeader'
import { setDraftImage } from '@/features/create/draftActions'
import { useDraft, useDraftOptions } from '@/features/create/draftStore'
import { useDraftProduct } from '@/features/create/hooks/useDraftProduct'
import { useDraftProductForm } from '@/features/create/hooks/useDraftProductForm'
import { KeyPointsField } from '@/features/products/components/KeyPointsField'
import { ProductImageField } from '@/features/products/components/ProductImageField'
import {
  ProductTextField,
  WRAPPING_INPUT_PROPS,
} from '@/features/products/components/ProductTextField'
import { SpokenNameFields } from '@/features/products/components/SpokenNameFields'
import type { ScreenProps } from '@/navigation/types'
import { useServices } from '@/services/ServicesContext'

export function CreateProductScreen({
  navigation,
}: ScreenProps<'CreateProduct'>) {
  const { t } = useTranslation(['products', 'common'])
  const { files } = useServices()
  const { productId, record, image } = useDraftProduct()
  const page = useDraft((draft) => draft.page)
  const { voiceId } = useDraftOptions()
  const form = useDraftProductForm()
  const { control, formState, handleSubmit } = form
  const hasErrors = Object.keys(formState.errors).length > 0
  // Typing leaves `defaultValues` alone, so the fields never move under the cursor.
  const isPrefilled = Boolean(formState.defaultValues?.name)

  return (
    <Screen
      header={
        <StepHeader
          step="CreateProduct"
          leading="close"
          trailing={<SaveStatus hasErrors={hasErrors} />}
        />
      }
      footer={
        <Button
          label={t('common:next')}
          onPress={handleSubmit(() => navigation.navigate('CreateFootage'))}
        />
      }
    >
      <SectionHeader variant="title" title={t('title')} />
      <OfflineBanner message={t('offline')} />
      <ProductErrorBanner />
      <ProductLookup key={productId} form={form} />
      <ProductChooser isCollapsed={isPrefilled} />
      <View style={styles.summary}>
        <ProductImageField
          image={image}
          onChange={(change) => setDraftImage(files, change)}
        />
        <View style={styles.summaryFields}>
          <ProductTextField
            {...WRAPPING_INPUT_PROPS}
            control={control}
            name="name"
            placeholder={t('placeholders.name')}
            style={styles.name}
          />
          <ProductTextField
            control={control}
            name="price_text"
            placeholder={t('placeholders.price_text')}
            returnKeyType="done"
          />
        </View>
      </View>
      <ProductTextField
        control={control}
        name="description"
        placeholder={t('placeholders.description')}
        multiline
        style={styles.description}
      />
      <KeyPointsField
        control={control}
        suggestions={page?.suggested_key_points ?? []}
      />
      <SpokenNameFields control={control} record={record} voiceId={voiceId} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  summaryFields: { flex: 1, gap: spacing.sm },
  name: { minHeight: 26, paddingBottom: 6 },
  description: { maxHeight: 138 },
})
