import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ExternalLink from 'lucide-react-native/icons/external-link'
import LogOut from 'lucide-react-native/icons/log-out'
import Scale from 'lucide-react-native/icons/scale'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Zap from 'lucide-react-native/icons/zap'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { Wordmark } from '@/components/Wordmark'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { AccountSummary } from '@/features/settings/components/AccountSummary'
import { DeleteAccountSheet } from '@/features/settings/components/DeleteAccountSheet'
import { NotificationRow } from '@/features/settings/components/NotificationRow'
import { SettingsSection } from '@/features/settings/components/SettingsSection'
import { SignOutSheet } from '@/features/settings/components/SignOutSheet'
import { useLegalLinks } from '@/features/settings/hooks/useLegalLinks'
import type { ScreenProps } from '@/navigation/types'
import { useServices } from '@/services/ServicesContext'
import { openLink } from '@/utils/openLink'

type SheetName = 'signOut' | 'deletion'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'common'])
  const colors = useColors()
  const { appVersion } = useServices()
  const account = useAccount()
  const legalLinks = useLegalLinks()
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null)
  const balance = t('common:creditCount', { count: account.credit_balance })
  const hasPlan = account.subscription_tier === 'monthly'
  const chevron = <ChevronRight size={18} color={colors.textSecondary} />

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <AccountSummary account={account} />
      <SettingsSection title={t('account.title')}>
        <ListRow
          title={t('account.credits')}
          description={
            hasPlan ? t('account.balanceWithPlan', { balance }) : balance
          }
          icon={Zap}
          trailing={chevron}
          onPress={() => navigation.navigate('Store')}
        />
        <NotificationRow />
      </SettingsSection>
      <SettingsSection title={t('about.title')}>
        {legalLinks.map(({ title, icon, url }) => (
          <ListRow
            key={title}
            title={title}
            icon={icon}
            trailing={<ExternalLink size={16} color={colors.textSecondary} />}
            onPress={() => openLink(url)}
          />
        ))}
        <ListRow
          title={t('about.licenses')}
          icon={Scale}
          trailing={chevron}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsSection>
      <SettingsSection>
        <ListRow
          title={t('signOut.action')}
          icon={LogOut}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title={t('deletion.action')}
          icon={Trash2}
          isDestructive
          onPress={() => setOpenSheet('deletion')}
        />
      </SettingsSection>
      <View style={styles.version}>
        <Wordmark />
        <AppText variant="secondary" color="textSecondary">
          {t('about.version', { version: appVersion })}
        </AppText>
      </View>
      <SignOutSheet
        isVisible={openSheet === 'signOut'}
        onClose={() => setOpenSheet(null)}
      />
      <DeleteAccountSheet
        isVisible={openSheet === 'deletion'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  version: {
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.md,
  },
})
