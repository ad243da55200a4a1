import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** Covers its parent with a label for screen readers, which skip skeletons. */
export function LoadingLabel() {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.label}
    />
  )
}

const styles = StyleSheet.create({
  label: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})
