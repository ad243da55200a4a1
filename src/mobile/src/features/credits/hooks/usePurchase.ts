import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/toast'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { useServices } from '@/services/ServicesContext'
import { useDeliveryStore } from '../deliveryStore'

type PurchaseControl = {
  buyProduct: (productCode: string) => void
  /** The code of the product whose payment or grant is in progress. */
  purchasingCode: string | undefined
  error: Error | null
}

/** Opens the store's payment sheet. `TransactionListener` then gets the credits. */
export function usePurchase(): PurchaseControl {
  const { t } = useTranslation('credits')
  const { billing, haptics } = useServices()
  const accountId = useAccount().id
  const runningDelivery = useDeliveryStore(({ deliveries }) =>
    deliveries.find(({ error }) => !error)
  )
  const mutation = useMutation({
    mutationFn: (productCode: string) =>
      billing.purchase(productCode, accountId),
    onSuccess: (outcome) => {
      switch (outcome) {
        case 'purchased':
          return haptics.trigger('success')
        case 'pending':
          return useDeliveryStore.setState({ isPaymentPending: true })
        case 'cancelled':
          return showToast(t('purchase.cancelled'), 'info')
      }
    },
  })

  return {
    buyProduct: mutation.mutate,
    purchasingCode: mutation.isPending
      ? mutation.variables
      : runningDelivery?.transaction.productCode,
    error: mutation.error,
  }
}
