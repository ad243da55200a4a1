import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'

type ClipSheetActionsProps = {
  removeLabel: string
  onRemove: () => void
  onDone: () => void
}

export function ClipSheetActions({
  removeLabel,
  onRemove,
  onDone,
}: ClipSheetActionsProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <Button
        label={removeLabel}
        variant="danger"
        onPress={onRemove}
        style={styles.button}
      />
      <Button label={t('done')} onPress={onDone} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
})
