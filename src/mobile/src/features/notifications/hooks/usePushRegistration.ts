import { useQuery } from '@tanstack/react-query'
import { updateAccount } from '@/api/generated/endpoints'
import { useServices } from '@/services/ServicesContext'

/** Sends this device's push token to the server once per launch, when online. */
export function usePushRegistration(): { hasRemoteToken: boolean } {
  const { push } = useServices()
  const { data: token } = useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const account = await updateAccount({ push_token: await push.register() })
      return account.push_token
    },
    meta: { isLocal: true },
    staleTime: Infinity,
  })
  return { hasRemoteToken: Boolean(token) }
}
