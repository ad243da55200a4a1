import { signOut } from '@/api/generated/endpoints'
import { useBackgroundTask } from '@/api/useBackgroundTask'
import { useServices } from '@/services/ServicesContext'
import { dequeueRevocation, useRevocationQueue } from '../revocationQueue'

/** Ends signed-out sessions on the server, which also deletes their push tokens. */
export function TokenRevoker() {
  const { tokenStorage } = useServices()
  const nextToken = useRevocationQueue(({ tokens }) => tokens.at(0))

  useBackgroundTask({
    item: nextToken,
    getKey: (token) => token,
    processItem: async (token) => {
      await signOut({
        headers: { Authorization: `Bearer ${token}` },
        // 401 means that `token` is already revoked, not that the current session is.
        validateStatus: (status) => status < 300 || status === 401,
      })
      await dequeueRevocation(tokenStorage, token)
    },
    onFailure: (token) => void dequeueRevocation(tokenStorage, token),
  })
  return null
}
