import { hasErrorCode } from '@/api/ApiError'

/** A `catch` handler that turns a 404 into null and rethrows other errors. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null
  }
  throw error
}
