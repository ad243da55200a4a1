import {
  type AxiosRequestConfig,
  CanceledError,
  isAxiosError,
  isCancel,
} from 'axios'
import { type ApiError, createApiError, NETWORK_ERROR_CODE } from './ApiError'
import { reportServerUnreachable } from './connectivity'
import { httpClient } from './httpClient'

type Credentials = { token: string; onUnauthorized: () => void }

let credentials: Credentials | null = null
let sessionExpiryBarrier = Promise.resolve()

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials
}

/**
 * Delays every 401, and so the end of the session, until the returned function
 * is called. It lets work that is not stored yet reach the account's storage.
 */
export function delaySessionExpiry(): () => void {
  let releaseBarrier = () => {}
  sessionExpiryBarrier = new Promise((resolve) => {
    releaseBarrier = resolve
  })
  return releaseBarrier
}

/**
 * Sends every request of the generated client. Rejects with `ApiError`, or
 * with axios's `CanceledError` when the request was aborted or its session
 * ended, so that a late response never reaches another account's state.
 */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig
): Promise<Body> {
  const requestCredentials = credentials
  const headers = {
    Authorization: requestCredentials && `Bearer ${requestCredentials.token}`,
    ...config.headers,
    ...options?.headers,
  }
  const [result] = await Promise.allSettled([
    httpClient.request<Body>({ ...config, ...options, headers }),
  ])
  if (result.status === 'rejected' && result.reason.response?.status === 401) {
    await sessionExpiryBarrier
  }
  if (requestCredentials && requestCredentials !== credentials) {
    throw new CanceledError('The session ended during the request')
  }
  if (result.status === 'rejected') {
    throw handleFailure(result.reason)
  }
  return result.value.data
}

function handleFailure(reason: unknown): unknown {
  const wasAborted: boolean = isCancel(reason)
  if (wasAborted || !isAxiosError(reason)) {
    return reason
  }
  const error = createApiError(reason)
  if (error.code === NETWORK_ERROR_CODE) {
    reportServerUnreachable()
  }
  if (error.status === 401) {
    credentials?.onUnauthorized()
  }
  return error
}

/** Request options under which repeats of a charging request charge once. */
export function buildIdempotentOptions(
  idempotencyKey: string
): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': idempotencyKey } }
}

// orval reads this export as the error type of the generated hooks.
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<_Body> = ApiError
