import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/api/ApiError'
import { useIsOnline } from '@/api/connectivity'
import type { Redemption } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { showToast } from '@/components/toast'
import { StoreUnavailableError } from '@/services/errors'
import { useServices } from '@/services/ServicesContext'
import type { BillingService } from '@/services/types'
import { redeemTransaction } from '../transactions'

async function restorePurchases(
  billing: BillingService
): Promise<Redemption[]> {
  const transactions = await billing.restore()
  return Promise.all(
    transactions.map((transaction) => redeemTransaction(billing, transaction))
  )
}

function getErrorKey(error: unknown) {
  if (error instanceof StoreUnavailableError) {
    return 'purchase.unavailable'
  }
  return hasErrorCode(error, 'purchase_of_another_account')
    ? 'purchase.otherAccount'
    : 'restoration.failed'
}

export function RestoreButton() {
  const { t } = useTranslation('credits')
  const { billing } = useServices()
  const isOnline = useIsOnline()
  const { mutate, isPending } = useMutation({
    mutationFn: () => restorePurchases(billing),
    onSuccess: (redemptions) => {
      if (redemptions.some((redemption) => redemption.is_new)) {
        showToast(t('restoration.restored'))
      } else {
        showToast(t('restoration.nothing'), 'info')
      }
    },
    onError: (error) => showToast(t(getErrorKey(error)), 'error'),
  })

  return (
    <Button
      label={t('restore')}
      accessibilityLabel={t('restorePurchases')}
      variant="text"
      size="small"
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={mutate}
    />
  )
}
