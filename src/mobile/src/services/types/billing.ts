import type { Unsubscribe } from './common'

export interface BillingProduct {
  code: string
  /** Formatted by the store in the buyer's currency. */
  priceText: string
}

export interface BillingTransaction {
  id: string
  productCode: string
  /** Names the store whose signature the server must verify. */
  store: string
  receipt: string
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled'

/** Calls reject with `StoreUnavailableError` when no store can be reached. */
export interface BillingService {
  getProducts: () => Promise<BillingProduct[]>
  /** The transaction, bound to `accountId`, arrives through `onTransaction`. */
  purchase: (code: string, accountId: string) => Promise<PurchaseOutcome>
  restore: () => Promise<BillingTransaction[]>
  /** Reports every unfinished transaction, including those of earlier launches. */
  onTransaction: (
    handler: (transaction: BillingTransaction) => void
  ) => Unsubscribe
  /** Call only after the server has granted the transaction. */
  finishTransaction: (transaction: BillingTransaction) => Promise<void>
}
