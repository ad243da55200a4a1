import { StoreUnavailableError } from './errors'
import type { BillingService } from './types'

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(
    new StoreUnavailableError('This build has no store integration')
  )
}

/** The billing service of a build without a store integration. */
export const unavailableBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  finishTransaction: rejectAsUnavailable,
  onTransaction: () => () => {},
}
