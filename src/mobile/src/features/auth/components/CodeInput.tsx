import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'

export const CODE_LENGTH = 6

type CodeInputProps = {
  code: string
  onChange: (code: string) => void
  hasError: boolean
}

/** Digit boxes under one invisible input, which takes typing, paste and autofill. */
export function CodeInput({ code, onChange, hasError }: CodeInputProps) {
  const { t } = useTranslation('auth')
  const colors = useColors()

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.error
    }
    return index === code.length ? colors.primary : colors.border
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              {
                backgroundColor: colors.surface,
                borderColor: getBorderColor(index),
              },
            ]}
          >
            <AppText
              variant="title"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code')}
        value={code}
        onChangeText={(text) =>
          onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.input,
  },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
})
