import { type AxiosError, isCancel } from 'axios'
import { z } from 'zod'

export const NETWORK_ERROR_CODE = 'network_unavailable'

const GATEWAY_STATUSES = [502, 503, 504]
// After a 401, queued work resumes when the same account signs in again.
const RETRYABLE_STATUSES = [401, 429]

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() })

type ErrorBody = z.infer<typeof errorBodySchema>

export class ApiError extends Error {
  readonly code: string
  /** 0 when no response arrived. */
  readonly status: number
  readonly body: ErrorBody
  readonly retryAfterSec: number | null

  constructor(
    status: number,
    body: ErrorBody,
    retryAfterSec: number | null = null
  ) {
    super(body.message)
    this.name = 'ApiError'
    this.code = body.code
    this.status = status
    this.body = body
    this.retryAfterSec = retryAfterSec
  }
}

export function createApiError({ response, message }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(0, { code: NETWORK_ERROR_CODE, message })
  }
  const body = errorBodySchema.safeParse(response.data)
  if (body.success) {
    const retryAfterSec = Number(response.headers['retry-after']) || null
    return new ApiError(response.status, body.data, retryAfterSec)
  }
  const code = GATEWAY_STATUSES.includes(response.status)
    ? NETWORK_ERROR_CODE
    : `http_${response.status}`
  return new ApiError(response.status, { code, message })
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code
}

/** Whether the request failed in transit or with a server fault. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === NETWORK_ERROR_CODE || error.status >= 500)
  )
}

/** Whether `error` leaves the outcome of the request undecided, unlike a refusal. */
export function isRetryableError(error: unknown): boolean {
  return (
    isTransientError(error) ||
    (error instanceof ApiError && RETRYABLE_STATUSES.includes(error.status)) ||
    isCancel(error)
  )
}

/** A `catch` handler that turns a 404 into null and rethrows other errors. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null
  }
  throw error
}
