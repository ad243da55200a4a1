import { addMonths } from 'date-fns/addMonths'
import { v4 as createUuid } from 'uuid'
import type { StoreApi } from 'zustand'

export const FAKE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unavailable',
] as const

export type FakeOutcome = (typeof FAKE_OUTCOMES)[number]

/** The server's `StoreTransaction`, which its dev settings accept unsigned. */
export interface FakeReceipt {
  store: 'fake'
  id: string
  product_code: string
  account_id: string
  signed_at: string
  is_refunded: boolean
  subscription_id: string | null
  expires_at: string | null
}

export interface FakeTransaction {
  status: 'pending' | 'unfinished' | 'finished'
  receipt: FakeReceipt
}

/** The simulated store account, which a test or the preview's panel changes. */
export interface FakeBillingState {
  /** How the next purchases end. */
  outcome: FakeOutcome
  /** Newest first. */
  transactions: FakeTransaction[]
}

export type FakeBillingStore = StoreApi<FakeBillingState>

export function createFakeBillingState(): FakeBillingState {
  return { outcome: 'purchased', transactions: [] }
}

export function addTransaction(
  store: FakeBillingStore,
  transaction: FakeTransaction
): void {
  store.setState(({ transactions }) => ({
    transactions: [transaction, ...transactions],
  }))
}

export function updateTransaction(
  store: FakeBillingStore,
  id: string,
  changes: Partial<FakeTransaction>
): void {
  store.setState(({ transactions }) => ({
    transactions: transactions.map((transaction) =>
      transaction.receipt.id === id
        ? { ...transaction, ...changes }
        : transaction
    ),
  }))
}

function listPaidReceipts(store: FakeBillingStore): FakeReceipt[] {
  const { transactions } = store.getState()
  return transactions
    .filter(({ status }) => status !== 'pending')
    .map(({ receipt }) => receipt)
}

export function approvePendingPurchases(store: FakeBillingStore): void {
  for (const { status, receipt } of store.getState().transactions) {
    if (status === 'pending') {
      updateTransaction(store, receipt.id, { status: 'unfinished' })
    }
  }
}

export function renewPlan(store: FakeBillingStore): void {
  const lastPeriod = listPaidReceipts(store).find(
    ({ expires_at }) => expires_at
  )
  if (lastPeriod?.expires_at) {
    const receipt = {
      ...lastPeriod,
      id: createUuid(),
      signed_at: new Date().toISOString(),
      is_refunded: false,
      expires_at: addMonths(lastPeriod.expires_at, 1).toISOString(),
    }
    addTransaction(store, { status: 'unfinished', receipt })
  }
}

function refundLastPurchase(store: FakeBillingStore): void {
  const receipt = listPaidReceipts(store).find(
    ({ is_refunded }) => !is_refunded
  )
  if (receipt) {
    updateTransaction(store, receipt.id, {
      status: 'unfinished',
      receipt: {
        ...receipt,
        is_refunded: true,
        signed_at: new Date().toISOString(),
      },
    })
  }
}

/** The events that the preview's panel and the phone's Dev Menu offer. */
export const STORE_EVENTS = [
  { label: 'Approve pending', simulate: approvePendingPurchases },
  { label: 'Renew plan', simulate: renewPlan },
  { label: 'Refund last', simulate: refundLastPurchase },
]
