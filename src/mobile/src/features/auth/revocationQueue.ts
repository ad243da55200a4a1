import { without } from 'es-toolkit'
import { create } from 'zustand'
import type { TokenStorage } from '@/services/types'

/** The tokens of signed-out sessions that the server has not revoked yet. */
export const useRevocationQueue = create<{ tokens: string[] }>(() => ({
  tokens: [],
}))

function saveTokens(storage: TokenStorage, tokens: string[]): Promise<void> {
  useRevocationQueue.setState({ tokens })
  return storage.setUnrevokedTokens(tokens)
}

export async function loadRevocationQueue(
  storage: TokenStorage
): Promise<void> {
  useRevocationQueue.setState({ tokens: await storage.getUnrevokedTokens() })
}

export function enqueueRevocation(
  storage: TokenStorage,
  token: string
): Promise<void> {
  return saveTokens(storage, [...useRevocationQueue.getState().tokens, token])
}

export function dequeueRevocation(
  storage: TokenStorage,
  token: string
): Promise<void> {
  const { tokens } = useRevocationQueue.getState()
  return saveTokens(storage, without(tokens, token))
}
