import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { TextField } from '@/components/TextField'
import type { LineForm } from '../hooks/useLineForm'

export function LineField({ form, hint }: { form: LineForm; hint?: string }) {
  const { t } = useTranslation('editor')
  const { limits } = useConfig()
  return (
    <TextField
      autoFocus
      multiline
      isLabelHidden
      label={t('line.field')}
      placeholder={t('line.placeholder')}
      value={form.text}
      onChangeText={form.setText}
      error={form.error}
      hint={hint}
      maxLength={limits.voice_line_max_length}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      style={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  input: { height: 80 },
})
