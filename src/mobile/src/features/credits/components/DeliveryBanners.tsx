import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { hasErrorCode, isTransientError } from '@/api/ApiError'
import { getErrorCode } from '@/api/errorMessages'
import { Banner } from '@/components/Banner'
import { useServices } from '@/services/ServicesContext'
import { type Delivery, useDeliveryStore } from '../deliveryStore'
import { deliverTransaction } from '../transactions'

function FailedDeliveryBanner({ transaction, error }: Delivery) {
  const { t } = useTranslation(['credits', 'common'])
  const { billing } = useServices()
  if (isTransientError(error)) {
    return <Banner icon={Clock} message={t('purchase.delayed')} />
  }
  if (hasErrorCode(error, 'purchase_of_another_account')) {
    return <Banner message={t('purchase.otherAccount')} />
  }
  return (
    <Banner
      tone="error"
      message={t('purchase.refused')}
      errorCode={getErrorCode(error)}
      action={{
        label: t('common:tryAgain'),
        onPress: () => deliverTransaction(billing, transaction),
      }}
    />
  )
}

/** Explains a purchase whose credits have not arrived. */
export function DeliveryBanners() {
  const { t } = useTranslation('credits')
  const { deliveries, isPaymentPending } = useDeliveryStore()
  const failedDelivery = deliveries.filter(({ error }) => error).at(-1)
  return (
    <>
      {isPaymentPending && (
        <Banner icon={Clock} message={t('purchase.pending')} />
      )}
      {failedDelivery && <FailedDeliveryBanner {...failedDelivery} />}
    </>
  )
}
