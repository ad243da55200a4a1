import { type AxiosAdapter, AxiosError } from 'axios'
import type { TestContext } from './renderApp'

type ErrorResponse = {
  status: number
  code: string
  headers?: Record<string, string>
}

export const ALL_ROUTES = ''
export const SERVER_ERROR = { status: 500, code: 'server_error' }

/**
 * Passes the requests that start with `route`, as in `'PUT /uploads'`, to
 * `handleRequest`. Call it before `renderApp`.
 */
export function interceptRequests(
  context: TestContext,
  route: string,
  handleRequest: (
    config: Parameters<AxiosAdapter>[0],
    send: AxiosAdapter
  ) => ReturnType<AxiosAdapter>
): void {
  const send = context.adapter
  context.adapter = (config) =>
    `${config.method?.toUpperCase()} ${config.url}`.startsWith(route)
      ? handleRequest(config, send)
      : send(config)
}

/**
 * Fails the requests of `route` with `errorResponse`, or without a response when
 * it is omitted, until the returned function is called.
 */
export function failRequests(
  context: TestContext,
  route: string,
  errorResponse?: ErrorResponse
): () => void {
  let isFailing = true
  interceptRequests(context, route, async (config, send) => {
    if (!isFailing) {
      return send(config)
    }
    const response = errorResponse && {
      config,
      status: errorResponse.status,
      statusText: '',
      headers: errorResponse.headers ?? {},
      data: { code: errorResponse.code, message: errorResponse.code },
    }
    throw new AxiosError('Injected failure', undefined, config, null, response)
  })
  return () => {
    isFailing = false
  }
}

/** Blocks every upload chunk until the returned function is called. */
export function blockUploads(context: TestContext): () => void {
  let unblockUploads = () => {}
  const unblocked = new Promise<void>((resolve) => {
    unblockUploads = resolve
  })
  interceptRequests(context, 'PUT /uploads', (config, send) =>
    unblocked.then(() => send(config))
  )
  return unblockUploads
}
