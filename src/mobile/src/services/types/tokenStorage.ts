/** Keeps the session token in the Keychain or Keystore. */
export interface TokenStorage {
  getToken: () => Promise<string | null>
  setToken: (token: string) => Promise<void>
  clearToken: () => Promise<void>
}
