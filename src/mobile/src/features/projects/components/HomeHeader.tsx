import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import { Wordmark } from '@/components/Wordmark'
import { BalanceButton } from '@/features/credits/components/BalanceButton'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export function HomeHeader() {
  const { t } = useTranslation('projects')
  const navigation = useAppNavigation()
  return (
    <View style={styles.header}>
      <Wordmark />
      <View style={styles.actions}>
        <BalanceButton />
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
