import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TextStyleName } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { darkColors, radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { AdText } from '@/features/editor/components/AdText'
import type { FootageItem } from '../utils/footage'
import { FootageThumbnail } from './FootageThumbnail'

const TEXT_SCALE = 0.2

type SubtitleStylePickerProps = {
  value: TextStyleName
  /** The clip to draw the samples on. */
  sampleItem: FootageItem | undefined
  onChange: (styleName: TextStyleName) => void
}

export function SubtitleStylePicker({
  value,
  sampleItem,
  onChange,
}: SubtitleStylePickerProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  return (
    <View
      role="radiogroup"
      aria-label={t('options.subtitleStyle')}
      style={styles.row}
    >
      {Object.values(TextStyleName).map((styleName) => {
        const isSelected = styleName === value
        const label = t(`options.subtitleStyles.${styleName}`)
        return (
          <Touchable
            key={styleName}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(styleName)}
            style={styles.option}
          >
            <View
              style={[
                styles.ring,
                isSelected && { borderColor: colors.primary },
              ]}
            >
              <View aria-hidden style={styles.sample}>
                {sampleItem && (
                  <FootageThumbnail item={sampleItem} style={styles.picture} />
                )}
                <AdText
                  text={t('options.subtitleSample')}
                  styleName={styleName}
                  scale={TEXT_SCALE}
                  highlightedWordIndex={1}
                />
              </View>
            </View>
            <AppText
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  option: { flex: 1, gap: 2 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  sample: {
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: darkColors.outline,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', inset: 0, opacity: 0.7 },
})
