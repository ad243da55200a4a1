import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { typography } from '@/components/AppText'
import { useColors } from '@/components/useColors'
import type { LineForm } from '../../hooks/useLineForm'

type InlineLineFieldProps = { form: LineForm; onFocus: () => void }

/** A borderless field that takes the place of a line's text in its card. */
export function InlineLineField({ form, onFocus }: InlineLineFieldProps) {
  const { t } = useTranslation('editor')
  const { limits } = useConfig()
  const colors = useColors()
  return (
    <TextInput
      autoFocus
      multiline
      aria-label={t('line.field')}
      value={form.text}
      onChangeText={form.setText}
      onFocus={onFocus}
      maxLength={limits.voice_line_max_length}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      cursorColor={colors.text}
      style={[typography.bodyMedium, styles.input, { color: colors.text }]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    padding: 0,
    textAlignVertical: 'top',
    // The card's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
