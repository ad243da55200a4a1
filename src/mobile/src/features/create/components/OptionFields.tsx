import { range } from 'es-toolkit'
import type { PropsWithChildren } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { SectionHeader } from '@/components/SectionHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/components/theme'
import { ProductTextField } from '@/features/products/components/ProductTextField'
import type { ProductValues } from '@/features/products/productValues'
import { VoicePicker } from '@/features/voices/components/VoicePicker'
import { updateOptions } from '../draftActions'
import { useDraftOptions } from '../draftStore'
import type { FootageIssue } from '../utils/checkFootage'
import type { FootageItem } from '../utils/footage'
import { FootageWarning } from './FootageWarning'
import { MissingDetailsWarning } from './MissingDetailsWarning'
import { SubtitleStylePicker } from './SubtitleStylePicker'

type OptionFieldsProps = {
  productControl: Control<ProductValues>
  voiceId: string | null
  footage: FootageItem[]
  footageIssue: FootageIssue | null
}

export function OptionFields({
  productControl,
  voiceId,
  footage,
  footageIssue,
}: OptionFieldsProps) {
  const { t } = useTranslation(['create', 'common', 'products'])
  const { limits, target_lengths } = useConfig()
  const options = useDraftOptions()

  return (
    <>
      <View style={styles.productRow}>
        <ProductTextField
          control={productControl}
          name="name"
          label={t('options.productName')}
          returnKeyType="done"
          containerStyle={styles.name}
        />
        <ProductTextField
          control={productControl}
          name="price_text"
          placeholder={t('products:placeholders.price_text')}
          returnKeyType="done"
          containerStyle={styles.price}
        />
      </View>
      <Section title={t('options.variantCount')}>
        <SegmentedControl
          label={t('options.variantCount')}
          options={range(1, limits.variant_max_count + 1).map((count) => ({
            value: count,
            label: String(count),
          }))}
          value={options.variantCount}
          onChange={(variantCount) => updateOptions({ variantCount })}
        />
      </Section>
      <Section title={t('options.length')}>
        <SegmentedControl
          label={t('options.length')}
          options={target_lengths.map(({ length_sec: seconds }) => ({
            value: seconds,
            label: t('common:seconds', { seconds }),
          }))}
          value={options.targetLengthSec}
          onChange={(targetLengthSec) => updateOptions({ targetLengthSec })}
        />
        {footageIssue && <FootageWarning issue={footageIssue} />}
        <MissingDetailsWarning />
      </Section>
      <Section title={t('options.voice')}>
        <VoicePicker
          voiceId={voiceId}
          onChange={(voice) => updateOptions({ voiceId: voice.id })}
        />
      </Section>
      <View style={styles.subtitles}>
        <SwitchRow
          label={t('options.subtitles')}
          labelVariant="bodyStrong"
          value={options.includeSubtitles}
          onChange={(includeSubtitles) => updateOptions({ includeSubtitles })}
        />
        {options.includeSubtitles && (
          <SubtitleStylePicker
            value={options.subtitleStyle}
            sampleItem={footage.at(0)}
            onChange={(subtitleStyle) => updateOptions({ subtitleStyle })}
          />
        )}
      </View>
    </>
  )
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <SectionHeader variant="bodyStrong" title={title} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  productRow: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 5 },
  price: { flex: 3 },
  section: { gap: spacing.sm, marginTop: spacing.xs },
  subtitles: { marginTop: -spacing.xs },
})
