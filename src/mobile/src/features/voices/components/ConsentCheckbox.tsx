import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { useServices } from '@/services/ServicesContext'

type ConsentCheckboxProps = {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

/** Screen readers get the labelled checkbox alone. The card enlarges its touch target. */
export function ConsentCheckbox({ isChecked, onChange }: ConsentCheckboxProps) {
  const { t } = useTranslation('voices')
  const colors = useColors()
  const { Checkbox } = useServices()
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!isChecked)}
    >
      <Card
        style={[
          styles.card,
          isChecked && {
            backgroundColor: colors.accent,
            borderColor: colors.accent,
          },
        ]}
      >
        <Checkbox
          aria-label={t('consent.checkbox')}
          value={isChecked}
          onValueChange={onChange}
          color={isChecked ? colors.onAccent : colors.textSecondary}
          style={styles.checkbox}
        />
        <AppText
          aria-hidden
          variant="bodyMedium"
          color={isChecked ? 'onAccent' : 'text'}
          style={styles.label}
        >
          {t('consent.checkbox')}
        </AppText>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  checkbox: { width: 28, height: 28, borderRadius: radius.thumbnail },
  label: { flex: 1 },
})
