import type { KeyValueStorage, TokenStorage } from '@/services/types'

const TOKEN_KEY = 'token'
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens'

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>()
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  }
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: async () => storage.getItem(TOKEN_KEY),
    setToken: async (token) => storage.setItem(TOKEN_KEY, token),
    clearToken: async () => storage.removeItem(TOKEN_KEY),
    getUnrevokedTokens: async () =>
      JSON.parse(storage.getItem(UNREVOKED_TOKENS_KEY) ?? '[]'),
    setUnrevokedTokens: async (tokens) =>
      storage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens)),
  }
}
