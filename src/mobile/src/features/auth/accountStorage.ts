import type { KeyValueStorage } from '@/services/types'

export type AccountStorage = Omit<KeyValueStorage, 'getAllKeys'> & {
  /** Ignores all later writes, such as a throttled one that outlives the session. */
  close: () => void
}

function getKeyPrefix(accountId: string): string {
  return `accounts/${accountId}/`
}

/** Returns the part of `storage` that belongs to one account. */
export function openAccountStorage(
  storage: KeyValueStorage,
  accountId: string
): AccountStorage {
  const prefix = getKeyPrefix(accountId)
  let isOpen = true
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => {
      if (isOpen) {
        storage.setItem(prefix + key, value)
      }
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    close: () => {
      isOpen = false
    },
  }
}

export function eraseAccountStorage(
  storage: KeyValueStorage,
  accountId: string
): void {
  storage
    .getAllKeys()
    .filter((key) => key.startsWith(getKeyPrefix(accountId)))
    .forEach((key) => storage.removeItem(key))
}
