import StoreIcon from 'lucide-react-native/icons/store'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { Banner } from '@/components/Banner'
import { SectionHeader } from '@/components/SectionHeader'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/components/theme'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { StoreUnavailableError } from '@/services/errors'
import { type Offer, useOffers } from '../hooks/useOffers'
import { usePurchase } from '../hooks/usePurchase'
import { type OfferCardProps, PackCard } from './PackCard'
import { PlanOfferCard } from './PlanCard'

/** The plan and the packs that this account can buy. */
export function Offers() {
  const { t } = useTranslation(['credits', 'common'])
  const query = useOffers()
  if (query.isLoading) {
    return <OffersSkeleton />
  }
  if (query.isSuccess && query.data.length > 0) {
    return <OfferCards offers={query.data} />
  }
  if (query.isPaused) {
    return null
  }
  return (
    <Banner
      tone="info"
      icon={StoreIcon}
      message={t('purchase.unavailable')}
      action={{ label: t('common:tryAgain'), onPress: query.refetch }}
    />
  )
}

function OfferCards({ offers }: { offers: Offer[] }) {
  const { t } = useTranslation('credits')
  const isOnline = useIsOnline()
  const hasPlan = useAccount().subscription_tier === 'monthly'
  const { buyProduct, purchasingCode, error } = usePurchase()
  const plan = offers.find((offer) => offer.is_subscription)
  const packs = offers.filter((offer) => !offer.is_subscription)
  const errorKey =
    error instanceof StoreUnavailableError ? 'unavailable' : 'failed'

  function getCardProps(offer: Offer): OfferCardProps {
    const isPurchasing = purchasingCode === offer.code
    return {
      offer,
      isPurchasing,
      isDisabled: !isOnline || (Boolean(purchasingCode) && !isPurchasing),
      onPress: () => buyProduct(offer.code),
    }
  }

  return (
    <>
      {error && <Banner tone="error" message={t(`purchase.${errorKey}`)} />}
      {plan && !hasPlan && <PlanOfferCard {...getCardProps(plan)} />}
      <SectionHeader
        title={t('packs.title')}
        detail={t('packs.neverExpire')}
        style={styles.title}
      />
      <View style={styles.packs}>
        {packs.map((pack) => (
          <PackCard key={pack.code} {...getCardProps(pack)} />
        ))}
      </View>
    </>
  )
}

function OffersSkeleton() {
  const hasPlan = useAccount().subscription_tier === 'monthly'
  // The catalogue has no plan for Android.
  const isPlanOffered = !hasPlan && Platform.OS !== 'android'
  return (
    <>
      {isPlanOffered && <Skeleton style={styles.planSkeleton} />}
      <Skeleton style={[styles.title, styles.titleSkeleton]} />
      <View style={styles.packs}>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} style={styles.packSkeleton} />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
  packs: { flexDirection: 'row', gap: spacing.sm },
  planSkeleton: { height: 176 },
  titleSkeleton: { width: 132, height: 22 },
  packSkeleton: { flex: 1, height: 116 },
})
