import type { ZodType } from 'zod'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { AccountStorage } from './accountStorage'

type AccountStoreOptions<State> = {
  /** The storage key within the account. */
  name: string
  /** Validates the stored state on read. */
  schema: ZodType<State>
  initialState: State
}

let accountStorage: AccountStorage | null = null
const rehydrateFunctions: (() => unknown)[] = []

/**
 * Defines a zustand store that holds the signed-in account's data and is saved
 * on every change. The state is plain data: actions are functions that call
 * the store's `setState`.
 */
export function defineAccountStore<State extends object>({
  name,
  schema,
  initialState,
}: AccountStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: (key) => accountStorage?.getItem(key) ?? null,
        setItem: (key, value) => accountStorage?.setItem(key, value),
        removeItem: (key) => accountStorage?.removeItem(key),
      })),
      merge: (storedState) =>
        schema.safeParse(storedState).data ?? initialState,
    })
  )
  rehydrateFunctions.push(store.persist.rehydrate)
  return store
}

/** Loads every account store from `storage`, or resets them when it is null. */
export function loadAccountStores(storage: AccountStorage | null): void {
  accountStorage?.close()
  accountStorage = storage
  rehydrateFunctions.forEach((rehydrate) => rehydrate())
}
