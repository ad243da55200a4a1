import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'
import type { LineForm } from '../hooks/useLineForm'
import { PricedButton } from './PricedButton'

export function LineFormActions({ form }: { form: LineForm }) {
  const { t } = useTranslation(['editor', 'common'])
  const isOnline = useIsOnline()
  // Offline, the buttons fill two rows.
  const buttonStyle = !isOnline && styles.wideButton
  return (
    <View style={styles.row}>
      <Button
        label={t('common:cancel')}
        variant="secondary"
        size="small"
        onPress={form.cancel}
        style={buttonStyle}
      />
      {!isOnline && (
        <Button
          label={t('line.saveUnvoiced')}
          size="small"
          isDisabled={!form.canSubmit}
          onPress={form.saveUnvoiced}
          style={buttonStyle}
        />
      )}
      <PricedButton
        label={t(form.isNewLine ? 'line.voiceNew' : 'line.revoice')}
        size="small"
        creditAmount={form.creditAmount}
        isDisabled={!form.canSubmit}
        onPress={form.revoice}
        style={buttonStyle}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  wideButton: { flexGrow: 1 },
})
