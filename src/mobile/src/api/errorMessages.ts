import { i18n } from '@/i18n'
import { englishNamespaces } from '@/i18n/resources'
import { DiskFullError } from '@/services/errors'
import { ApiError } from './ApiError'

type KnownErrorCode = keyof typeof englishNamespaces.errors

function isKnownErrorCode(code: string): code is KnownErrorCode {
  return code in englishNamespaces.errors
}

export function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) {
    return error.code
  }
  return error instanceof DiskFullError ? 'disk_full' : 'unexpected'
}

/** Returns the text for an error `code` of a response, an ad or a job. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(isKnownErrorCode(code) ? code : 'unexpected', { ns: 'errors' })
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.retryAfterSec) {
    return i18n.t('retryAfter', { count: Math.ceil(error.retryAfterSec / 60) })
  }
  return getErrorCodeMessage(getErrorCode(error))
}
