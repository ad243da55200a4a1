import { ApiError } from '@/api/ApiError'
import { deleteAccount, signOut } from '@/api/generated/endpoints'
import {
  getAccountCacheDirectory,
  getAccountDirectory,
} from '@/features/auth/accountDirectories'
import { eraseAccountStorage } from '@/features/auth/accountStorage'
import { endSession } from '@/features/auth/session'
import { getAccountId } from '@/features/auth/sessionStore'
import type { Services } from '@/services/types'

const SIGN_OUT_TIMEOUT_MS = 3000

/** Discards the token even if the server cannot be reached to revoke it. */
export async function signOutOfDevice(services: Services): Promise<void> {
  await Promise.allSettled([signOut({ timeout: SIGN_OUT_TIMEOUT_MS })])
  await endSession(services)
}

export async function deleteAccountAndDeviceData(
  services: Services
): Promise<void> {
  const accountId = getAccountId()
  try {
    await deleteAccount()
  } catch (error) {
    // Tokens do not expire, so 401 means that an earlier request deleted the account.
    const isAlreadyDeleted = error instanceof ApiError && error.status === 401
    if (!isAlreadyDeleted) {
      throw error
    }
  }
  await endSession(services)
  eraseAccountStorage(services.storage, accountId)
  await Promise.all([
    services.files.remove(getAccountDirectory(accountId)),
    services.files.remove(getAccountCacheDirectory(accountId)),
  ])
}
