import { useQuery } from '@tanstack/react-query'
import { getGetConfigQueryOptions } from './generated/endpoints'
import type { Config } from './generated/model'

const STALE_TIME_MS = 10 * 60_000

export const configQueryOptions = getGetConfigQueryOptions({
  query: { staleTime: STALE_TIME_MS },
})

/** Returns the server's prices, limits and styles, which `AccountGate` has loaded. */
export function useConfig(): Config {
  const { data } = useQuery(configQueryOptions)
  if (!data) {
    throw new Error('useConfig must be called inside AccountGate')
  }
  return data
}
