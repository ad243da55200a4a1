import { isCancel } from 'axios'
import { isTransientError } from '@/api/ApiError'
import { createPurchase } from '@/api/generated/endpoints'
import type { Redemption } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { showToast } from '@/components/toast'
import { i18n } from '@/i18n'
import type { BillingService, BillingTransaction } from '@/services/types'
import { removeDelivery, setDelivery, useDeliveryStore } from './deliveryStore'

export function refreshCredits(): Promise<void> {
  return invalidateUrls('/account', '/credits/ledger')
}

/** Finishes `transaction` in the store only after the server has granted it. */
export async function redeemTransaction(
  billing: BillingService,
  transaction: BillingTransaction
): Promise<Redemption> {
  const { store, receipt } = transaction
  const redemption = await createPurchase({ store, receipt })
  // After a failure here the store reports the transaction again, which is harmless.
  await billing.finishTransaction(transaction).catch(console.warn)
  await refreshCredits()
  return redemption
}

/** Redeems `transaction` and announces its credits, or records the failure. */
export async function deliverTransaction(
  billing: BillingService,
  transaction: BillingTransaction
): Promise<void> {
  try {
    const { purchase } = await redeemTransaction(billing, transaction)
    removeDelivery(transaction.id)
    const count = purchase.credits_granted
    if (count > 0 && !purchase.is_refunded) {
      showToast(i18n.t('purchase.granted', { ns: 'credits', count }))
    }
  } catch (error) {
    if (!isCancel(error)) {
      setDelivery({ transaction, error })
    }
  }
}

export function retryDeliveries(billing: BillingService): void {
  for (const { transaction, error } of useDeliveryStore.getState().deliveries) {
    if (isTransientError(error)) {
      void deliverTransaction(billing, transaction)
    }
  }
}
