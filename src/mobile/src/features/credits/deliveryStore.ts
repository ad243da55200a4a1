import { create } from 'zustand'
import type { BillingTransaction } from '@/services/types'

/** A paid transaction that the server has not granted yet. */
export type Delivery = {
  transaction: BillingTransaction
  /** Null until an attempt has failed. */
  error: unknown
}

type DeliveryState = {
  deliveries: Delivery[]
  /** Whether the store is waiting for a parent's approval or a cash payment. */
  isPaymentPending: boolean
}

/** Not persisted: the billing service reports unfinished transactions at each launch. */
export const useDeliveryStore = create<DeliveryState>(() => ({
  deliveries: [],
  isPaymentPending: false,
}))

function getOtherDeliveries(transactionId: string): Delivery[] {
  const { deliveries } = useDeliveryStore.getState()
  return deliveries.filter(
    ({ transaction }) => transaction.id !== transactionId
  )
}

export function setDelivery(delivery: Delivery): void {
  useDeliveryStore.setState({
    deliveries: [...getOtherDeliveries(delivery.transaction.id), delivery],
    isPaymentPending: false,
  })
}

export function removeDelivery(transactionId: string): void {
  useDeliveryStore.setState({ deliveries: getOtherDeliveries(transactionId) })
}

export function resetDeliveries(): void {
  useDeliveryStore.setState(useDeliveryStore.getInitialState())
}
