import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { SectionHeader } from '@/components/SectionHeader'
import { TextField } from '@/components/TextField'
import { spacing } from '@/components/theme'
import type { ProductValues } from '../productValues'
import { WRAPPING_INPUT_PROPS } from './ProductTextField'

type KeyPointsFieldProps = {
  control: Control<ProductValues>
  suggestions: string[]
}

/** One row per key point, and an empty row for the next while there is room. */
export function KeyPointsField({ control, suggestions }: KeyPointsFieldProps) {
  const { t } = useTranslation('products')
  const maxCount = useConfig().limits.key_point_max_count
  const {
    field: { value: keyPoints, onChange },
    formState: { errors },
  } = useController({ control, name: 'key_points' })
  const filledPoints = keyPoints.filter((text) => text.trim())
  const canAddRow = keyPoints.length < maxCount && keyPoints.at(-1) !== ''
  const rows = canAddRow ? [...keyPoints, ''] : keyPoints
  const unusedSuggestions = suggestions.filter(
    (text) => !keyPoints.includes(text)
  )

  return (
    <View style={styles.container}>
      <SectionHeader
        variant="bodyStrong"
        title={t('fields.key_points')}
        detail={t('keyPoints.count', {
          keyPointCount: filledPoints.length,
          maxCount,
        })}
      />
      {rows.map((text, rowIndex) => (
        <TextField
          {...WRAPPING_INPUT_PROPS}
          key={rowIndex}
          label={t('keyPoints.label', { number: rowIndex + 1 })}
          isLabelHidden
          placeholder={t('keyPoints.placeholder')}
          value={text}
          error={errors.key_points?.[rowIndex]?.message}
          onChangeText={(newText) =>
            onChange(
              rows.map((row, index) => (index === rowIndex ? newText : row))
            )
          }
          trailing={
            (text !== '' || rowIndex < rows.length - 1) && (
              <IconButton
                icon={X}
                label={t('keyPoints.remove', { number: rowIndex + 1 })}
                onPress={() =>
                  onChange(keyPoints.filter((_, index) => index !== rowIndex))
                }
              />
            )
          }
        />
      ))}
      {unusedSuggestions.length > 0 && filledPoints.length < maxCount && (
        <View style={styles.suggestions}>
          <AppText variant="secondary" color="textSecondary">
            {t('keyPoints.suggestions')}
          </AppText>
          <View style={styles.chips}>
            {unusedSuggestions.map((text) => (
              <Chip
                key={text}
                icon={Plus}
                label={text}
                onPress={() => onChange([...filledPoints, text])}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.xs },
  suggestions: { gap: 2, marginTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})
