/** Keeps session tokens in the Keychain or Keystore. */
export interface TokenStorage {
  getToken: () => Promise<string | null>
  setToken: (token: string) => Promise<void>
  clearToken: () => Promise<void>
  /** Returns the tokens of signed-out sessions that the server still accepts. */
  getUnrevokedTokens: () => Promise<string[]>
  setUnrevokedTokens: (tokens: string[]) => Promise<void>
}
