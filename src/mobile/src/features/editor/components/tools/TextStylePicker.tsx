import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { type Clip, TextStyleName } from '@/api/generated/model'
import { RemoteImage } from '@/components/RemoteImage'
import { spacing } from '@/components/theme'
import { AdText } from '../AdText'
import { OptionTile } from './OptionTile'

const SAMPLE_SCALE = 0.2

type TextStylePickerProps = PropsWithChildren<{
  value: TextStyleName | null
  onChange: (styleName: TextStyleName) => void
  backgroundClip: Clip | undefined
  tileHeight: number
  highlightedWordIndex?: number
}>

/** `children` are further tiles, placed first. */
export function TextStylePicker({
  value,
  onChange,
  backgroundClip,
  tileHeight,
  highlightedWordIndex,
  children,
}: TextStylePickerProps) {
  const { t } = useTranslation('editor')
  return (
    <View role="radiogroup" aria-label={t('text.style')} style={styles.row}>
      {children}
      {Object.values(TextStyleName).map((styleName) => (
        <OptionTile
          key={styleName}
          label={t(`text.styles.${styleName}`)}
          height={tileHeight}
          isSelected={styleName === value}
          onPress={() => onChange(styleName)}
        >
          {backgroundClip && (
            <RemoteImage
              url={backgroundClip.thumbnail_url}
              style={styles.picture}
            />
          )}
          <AdText
            text={t('text.sample')}
            styleName={styleName}
            scale={SAMPLE_SCALE}
            highlightedWordIndex={highlightedWordIndex}
          />
        </OptionTile>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  picture: { position: 'absolute', inset: 0, opacity: 0.7 },
})
