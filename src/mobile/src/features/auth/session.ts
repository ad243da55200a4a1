import {
  getGetAccountQueryKey,
  getGetConfigQueryKey,
} from '@/api/generated/endpoints'
import type { Session } from '@/api/generated/model'
import { persistQueries } from '@/api/persistQueries'
import { queryClient } from '@/api/queryClient'
import { setCredentials } from '@/api/sendRequest'
import type { Services, Unsubscribe } from '@/services/types'
import {
  getAccountCacheDirectory,
  getAccountDirectory,
} from './accountDirectories'
import { eraseAccountStorage, openAccountStorage } from './accountStorage'
import { loadAccountStores } from './accountStore'
import { enqueueRevocation, loadRevocationQueue } from './revocationQueue'
import { useSessionStore } from './sessionStore'

export const ACCOUNT_ID_KEY = 'accountId'
/** Set while the server may have a request to delete the signed-in account. */
export const DELETION_REQUEST_KEY = 'isDeletionRequested'

let stopPersistingQueries: Unsubscribe | undefined

async function openAccount(
  services: Services,
  token: string,
  accountId: string
): Promise<void> {
  const accountStorage = openAccountStorage(services.storage, accountId)
  loadAccountStores(accountStorage)
  stopPersistingQueries = await persistQueries(
    accountStorage,
    services.appVersion
  )
  setCredentials({
    token,
    onUnauthorized: () => void handleUnauthorized(services, accountId),
  })
}

/** After a deletion request whose response was lost, 401 is its confirmation. */
function handleUnauthorized(
  services: Services,
  accountId: string
): Promise<void> {
  return services.storage.getItem(DELETION_REQUEST_KEY)
    ? eraseAccount(services, accountId)
    : endSession(services, { hasExpired: true })
}

/** Removes the account from memory. Its stored data stays on the device. */
function closeAccount(): void {
  setCredentials(null)
  stopPersistingQueries?.()
  loadAccountStores(null)
  const [configUrl] = getGetConfigQueryKey()
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== configUrl,
  })
}

export async function restoreSession(services: Services): Promise<void> {
  await loadRevocationQueue(services.tokenStorage)
  // The keychain outlives a reinstall, so a token counts only with its account id.
  const accountId = services.storage.getItem(ACCOUNT_ID_KEY)
  const token = await services.tokenStorage.getToken()
  if (!token || !accountId) {
    useSessionStore.setState({
      session: { status: 'signedOut', hasExpired: false },
    })
    return
  }
  await openAccount(services, token, accountId)
  useSessionStore.setState({ session: { status: 'signedIn', accountId } })
}

/** Undoes `restoreSession` when the root component unmounts. */
export function suspendSession(): void {
  useSessionStore.setState({ session: { status: 'restoring' } })
  closeAccount()
}

export async function startSession(
  services: Services,
  { token, user }: Session
): Promise<void> {
  await services.tokenStorage.setToken(token)
  services.storage.setItem(ACCOUNT_ID_KEY, user.id)
  await openAccount(services, token, user.id)
  queryClient.setQueryData(getGetAccountQueryKey(), user)
  useSessionStore.setState({
    session: { status: 'signedIn', accountId: user.id },
  })
}

/** Returns to Sign-in. Queued footage and drafts wait for the same account. */
async function endSession(
  services: Services,
  { hasExpired = false } = {}
): Promise<void> {
  useSessionStore.setState({ session: { status: 'signedOut', hasExpired } })
  closeAccount()
  services.storage.removeItem(ACCOUNT_ID_KEY)
  services.storage.removeItem(DELETION_REQUEST_KEY)
  await Promise.all([
    services.tokenStorage.clearToken(),
    services.push.unregister(),
  ])
}

/** Ends the session at once. `TokenRevoker` tells the server when it is reachable. */
export async function signOutOfDevice(services: Services): Promise<void> {
  const token = await services.tokenStorage.getToken()
  await Promise.all([
    token && enqueueRevocation(services.tokenStorage, token),
    endSession(services),
  ])
}

/** Ends the session and removes the account's data and files from the device. */
export async function eraseAccount(
  services: Services,
  accountId: string
): Promise<void> {
  await endSession(services)
  eraseAccountStorage(services.storage, accountId)
  await Promise.all([
    services.files.remove(getAccountDirectory(accountId)),
    services.files.remove(getAccountCacheDirectory(accountId)),
  ])
}
