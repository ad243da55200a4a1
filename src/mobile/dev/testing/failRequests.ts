import { AxiosError } from 'axios'
import type { TestContext } from './renderApp'

type ErrorAnswer = {
  status: number
  code: string
  headers?: Record<string, string>
}

/**
 * Fails the requests whose URL contains `urlPart` with `answer`, or without a
 * response when it is omitted. Call it before `renderApp`. Returns a function
 * that lets the requests through again.
 */
export function failRequests(
  context: TestContext,
  urlPart: string,
  answer?: ErrorAnswer
): () => void {
  const { adapter } = context
  let isFailing = true
  context.adapter = async (config) => {
    if (!isFailing || !config.url?.includes(urlPart)) {
      return adapter(config)
    }
    const response = answer && {
      config,
      status: answer.status,
      statusText: '',
      headers: answer.headers ?? {},
      data: { code: answer.code, message: answer.code },
    }
    throw new AxiosError('Injected failure', undefined, config, null, response)
  }
  return () => {
    isFailing = false
  }
}
