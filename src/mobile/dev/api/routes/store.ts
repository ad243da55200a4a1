import type {
  Purchase,
  ReceiptRequest,
  Redemption,
  StoreProduct,
  StoreProductList,
} from '@/api/generated/model'
import type { FakeReceipt } from '../../services/fakeBillingState'
import { addLedgerEntry } from '../records'
import {
  type AccountData,
  type ApiRequest,
  HttpError,
  type Routes,
} from '../types'

const CATALOG: StoreProduct[] = [
  { code: 'monthly', credit_amount: 600, is_subscription: true },
  { code: 'pack_100', credit_amount: 100, is_subscription: false },
  { code: 'pack_300', credit_amount: 300, is_subscription: false },
  { code: 'pack_800', credit_amount: 800, is_subscription: false },
]

function setPlanExpiry(
  { account }: AccountData,
  expiresAt: string | null
): void {
  account.subscription_tier = expiresAt ? 'monthly' : 'none'
  account.subscription_expires_at = expiresAt
  account.subscription_will_renew = expiresAt !== null
}

function grantPurchase(data: AccountData, receipt: FakeReceipt): Purchase {
  const product = CATALOG.find(({ code }) => code === receipt.product_code)
  if (!product) {
    throw new HttpError(400, 'unknown_product')
  }
  const purchase: Purchase = {
    id: receipt.id,
    product_code: product.code,
    store_transaction_id: receipt.id,
    credits_granted: product.credit_amount,
    is_refunded: false,
    created_at: receipt.signed_at,
  }
  data.purchases.unshift(purchase)
  addLedgerEntry(data, {
    delta: product.credit_amount,
    reason: product.is_subscription ? 'subscription' : 'purchase',
    product_code: product.code,
  })
  if (receipt.subscription_id) {
    setPlanExpiry(data, receipt.expires_at)
  }
  return purchase
}

function refundPurchase(
  data: AccountData,
  purchase: Purchase,
  receipt: FakeReceipt
): void {
  purchase.is_refunded = true
  addLedgerEntry(data, {
    delta: -Math.min(purchase.credits_granted, data.account.credit_balance),
    reason: 'refund',
    product_code: purchase.product_code,
  })
  if (receipt.subscription_id) {
    setPlanExpiry(data, null)
  }
}

export const storeRoutes: Routes = {
  'GET /store/products': ({ query }): StoreProductList => ({
    results: CATALOG.filter(
      (product) => query.platform !== 'android' || !product.is_subscription
    ),
    next: null,
  }),

  'POST /purchases': ({
    body,
    data,
  }: ApiRequest<ReceiptRequest>): Redemption => {
    const receipt: FakeReceipt = JSON.parse(body.receipt)
    if (receipt.account_id !== data.account.id) {
      throw new HttpError(409, 'purchase_of_another_account')
    }
    const knownPurchase = data.purchases.find(({ id }) => id === receipt.id)
    const purchase = knownPurchase ?? grantPurchase(data, receipt)
    if (receipt.is_refunded && !purchase.is_refunded) {
      refundPurchase(data, purchase, receipt)
    }
    return { purchase, is_new: !knownPurchase }
  },
}
