import { useFocusEffect } from '@react-navigation/native'
import Zap from 'lucide-react-native/icons/zap'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { BalanceSummary } from '@/features/credits/components/BalanceSummary'
import { DeliveryBanners } from '@/features/credits/components/DeliveryBanners'
import { LedgerList } from '@/features/credits/components/LedgerList'
import { Offers } from '@/features/credits/components/Offers'
import { ActivePlanCard } from '@/features/credits/components/PlanCard'
import { RestoreButton } from '@/features/credits/components/RestoreButton'
import { refreshCredits } from '@/features/credits/transactions'
import type { ScreenProps } from '@/navigation/types'

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>) {
  const { t } = useTranslation('credits')
  const account = useAccount()
  const requiredCredits = route.params?.requiredCredits ?? 0
  const missingCredits = requiredCredits - account.credit_balance
  const shouldClose = requiredCredits > 0 && missingCredits <= 0

  useEffect(() => {
    void refreshCredits()
  }, [])

  useFocusEffect(
    useCallback(() => {
      if (shouldClose) {
        navigation.goBack()
      }
    }, [navigation, shouldClose])
  )

  return (
    <Screen
      header={<ScreenHeader title={t('title')} trailing={<RestoreButton />} />}
      isScrollable={false}
      isEdgeToEdge
    >
      <LedgerList>
        <BalanceSummary balance={account.credit_balance} />
        <OfflineBanner message={t('offline')} />
        {missingCredits > 0 && (
          <Banner
            tone="info"
            icon={Zap}
            message={t('balance.shortfall', { count: missingCredits })}
          />
        )}
        <DeliveryBanners />
        {account.subscription_expires_at ? (
          <ActivePlanCard
            expiresAt={account.subscription_expires_at}
            willRenew={account.subscription_will_renew}
          />
        ) : null}
        <Offers />
      </LedgerList>
    </Screen>
  )
}
