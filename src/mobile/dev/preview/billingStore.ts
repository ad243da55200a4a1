import { createFakeBillingState } from '../services/fakeBillingState'
import { createSharedStore } from './previewStore'

export const useBillingStore = createSharedStore(
  'preview:billing',
  createFakeBillingState()
)
