import type { ZodType } from 'zod'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import type { AccountStorage } from './accountStorage'
import { mergeValidParts } from './mergeValidParts'

type AccountStoreOptions<State> = {
  /** The storage key within the account. */
  name: string
  /** Validates the stored state on read. Only its invalid parts are discarded. */
  schema: ZodType<State>
  initialState: State
  /** The format version. Raise it when a stored field is renamed or reshaped. */
  version?: number
  /** Converts state that was stored under another `version`. */
  migrate?: (storedState: unknown, storedVersion: number) => unknown
}

type AccountStore = {
  getState: () => object
  persist: { rehydrate: () => unknown }
}

export const accountStoresByName = new Map<string, AccountStore>()

let accountStorage: AccountStorage | null = null

/**
 * Defines a zustand store that holds the signed-in account's data and is saved
 * on every change. The state is plain data: actions are functions that call
 * the store's `setState`.
 */
export function defineAccountStore<State extends object>({
  name,
  schema,
  initialState,
  version = 1,
  migrate = (storedState) => storedState,
}: AccountStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  function parseStoredState(storedState: unknown): State {
    const isValid = (state: unknown) => schema.safeParse(state).success
    return schema.parse(mergeValidParts(initialState, storedState, isValid))
  }

  const store = create<State>()(
    persist(() => initialState, {
      name,
      version,
      migrate,
      merge: parseStoredState,
      storage: createJSONStorage(() => ({
        getItem: (key) => accountStorage?.getItem(key) ?? null,
        setItem: (key, value) => accountStorage?.setItem(key, value),
        removeItem: (key) => accountStorage?.removeItem(key),
      })),
    })
  )
  accountStoresByName.set(name, store)
  return store
}

/** Loads every account store from `storage`, or resets them when it is null. */
export function loadAccountStores(storage: AccountStorage | null): void {
  accountStorage?.close()
  accountStorage = storage
  accountStoresByName.forEach((store) => store.persist.rehydrate())
}
