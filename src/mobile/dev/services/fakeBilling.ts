import { addMonths } from 'date-fns/addMonths'
import { delay, differenceBy } from 'es-toolkit'
import { v4 as createUuid } from 'uuid'
import { StoreUnavailableError } from '@/services/errors'
import type {
  BillingProduct,
  BillingService,
  BillingTransaction,
} from '@/services/types'
import {
  addTransaction,
  type FakeBillingStore,
  type FakeReceipt,
  type FakeTransaction,
  updateTransaction,
} from './fakeBillingState'

const PLAN_CODE = 'monthly'
const PRODUCTS: BillingProduct[] = [
  { code: PLAN_CODE, priceText: '$19.99' },
  { code: 'pack_100', priceText: '$4.99' },
  { code: 'pack_300', priceText: '$12.99' },
  { code: 'pack_800', priceText: '$29.99' },
]

function createReceipt(code: string, accountId: string): FakeReceipt {
  const id = createUuid()
  const isPlan = code === PLAN_CODE
  return {
    store: 'fake',
    id,
    product_code: code,
    account_id: accountId,
    signed_at: new Date().toISOString(),
    is_refunded: false,
    subscription_id: isPlan ? id : null,
    expires_at: isPlan ? addMonths(Date.now(), 1).toISOString() : null,
  }
}

function serializeTransaction({
  receipt,
}: FakeTransaction): BillingTransaction {
  return {
    id: receipt.id,
    productCode: receipt.product_code,
    store: receipt.store,
    receipt: JSON.stringify(receipt),
  }
}

function listUnfinishedTransactions(
  transactions: FakeTransaction[]
): BillingTransaction[] {
  return transactions
    .filter(({ status }) => status === 'unfinished')
    .map(serializeTransaction)
}

/** `paymentDelayMs` stands for the time that the store's payment sheet is open. */
export function createFakeBilling(
  store: FakeBillingStore,
  paymentDelayMs = 600
): BillingService {
  function checkAvailability(): void {
    if (store.getState().outcome === 'unavailable') {
      throw new StoreUnavailableError('The simulated outcome is unavailable')
    }
  }

  return {
    getProducts: async () => {
      checkAvailability()
      return PRODUCTS
    },

    purchase: async (code, accountId) => {
      checkAvailability()
      await delay(paymentDelayMs)
      const { outcome } = store.getState()
      if (outcome === 'failed' || outcome === 'unavailable') {
        throw new Error(`The simulated outcome is ${outcome}`)
      }
      if (outcome !== 'cancelled') {
        const status = outcome === 'pending' ? 'pending' : 'unfinished'
        addTransaction(store, {
          status,
          receipt: createReceipt(code, accountId),
        })
      }
      return outcome
    },

    // A store forgets a pack once it is finished, and keeps subscriptions.
    restore: async () => {
      checkAvailability()
      return store
        .getState()
        .transactions.filter(
          ({ status, receipt }) =>
            status === 'unfinished' ||
            (status === 'finished' && receipt.subscription_id)
        )
        .map(serializeTransaction)
    },

    onTransaction: (handler) => {
      listUnfinishedTransactions(store.getState().transactions).forEach(handler)
      return store.subscribe((state, previousState) =>
        differenceBy(
          listUnfinishedTransactions(state.transactions),
          listUnfinishedTransactions(previousState.transactions),
          ({ receipt }) => receipt
        ).forEach(handler)
      )
    },

    finishTransaction: async ({ id }) =>
      updateTransaction(store, id, { status: 'finished' }),
  }
}
