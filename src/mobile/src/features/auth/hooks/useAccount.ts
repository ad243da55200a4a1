import { useGetAccount } from '@/api/generated/endpoints'
import type { Account } from '@/api/generated/model'

/** Returns the signed-in account, which `AccountGate` has loaded. */
export function useAccount(): Account {
  const { data } = useGetAccount()
  if (!data) {
    throw new Error('useAccount must be called inside AccountGate')
  }
  return data
}
