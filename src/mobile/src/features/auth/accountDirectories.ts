import { getAccountId } from './sessionStore'

/** Holds the account's files that exist nowhere else, such as queued footage. */
export function getAccountDirectory(accountId = getAccountId()): string {
  return `accounts/${accountId}`
}

/** Holds the account's downloads, which the system may purge. */
export function getAccountCacheDirectory(accountId = getAccountId()): string {
  return `cache/${getAccountDirectory(accountId)}`
}
