import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { ProgressBar } from './ProgressBar'
import { spacing } from './theme'

type LabelledProgressProps = {
  /** The name of the stage. */
  label: string
  /** From 0 to 1. */
  progress: number
}

export function LabelledProgress({ label, progress }: LabelledProgressProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isTabular>
          {t('percent', { percent: Math.round(progress * 100) })}
        </AppText>
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
})
