import { DevSettings } from 'react-native'
import { createStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { BillingService, KeyValueStorage } from '@/services/types'
import { createFakeBilling } from '../services/fakeBilling'
import {
  createFakeBillingState,
  FAKE_OUTCOMES,
  STORE_EVENTS,
} from '../services/fakeBillingState'

/** Returns the billing fake, and adds its controls to React Native's Dev Menu. */
export function createDevMenuBilling(storage: KeyValueStorage): BillingService {
  const store = createStore(
    persist(createFakeBillingState, {
      name: 'dev/billing',
      storage: createJSONStorage(() => storage),
    })
  )
  for (const outcome of FAKE_OUTCOMES) {
    DevSettings.addMenuItem(`Purchase outcome: ${outcome}`, () =>
      store.setState({ outcome })
    )
  }
  for (const { label, simulate } of STORE_EVENTS) {
    DevSettings.addMenuItem(`Store: ${label}`, () => simulate(store))
  }
  return createFakeBilling(store)
}
