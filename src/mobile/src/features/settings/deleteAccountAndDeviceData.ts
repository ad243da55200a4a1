import { ApiError, isTransientError } from '@/api/ApiError'
import { deleteAccount } from '@/api/generated/endpoints'
import { DELETION_REQUEST_KEY, eraseAccount } from '@/features/auth/session'
import { getAccountId } from '@/features/auth/sessionStore'
import type { Services } from '@/services/types'

export async function deleteAccountAndDeviceData(
  services: Services
): Promise<void> {
  const accountId = getAccountId()
  services.storage.setItem(DELETION_REQUEST_KEY, 'true')
  try {
    await deleteAccount()
  } catch (error) {
    // The session's 401 handler erases an account that an earlier request deleted.
    if (error instanceof ApiError && error.status === 401) {
      return
    }
    if (!isTransientError(error)) {
      services.storage.removeItem(DELETION_REQUEST_KEY)
    }
    throw error
  }
  await eraseAccount(services, accountId)
}
