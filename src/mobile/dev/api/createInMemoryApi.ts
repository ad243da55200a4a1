import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios'
import { advanceAd } from './adProgress'
import { loadDatabase, saveDatabase } from './database'
import { findRoute } from './findRoute'
import {
  type ApiRequest,
  type Database,
  HttpError,
  type InMemoryApiOptions,
} from './types'

const DEFAULT_STEP_INTERVAL_MS = 400

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown
): AxiosResponse {
  // The copy keeps the app's cache apart from the records, which handlers mutate.
  const data = JSON.parse(JSON.stringify(body ?? null))
  return { config, status, statusText: '', headers: {}, data }
}

/** Returns an axios adapter that answers the API's routes from `database`. */
export function createInMemoryApi(
  options: InMemoryApiOptions,
  database: Database = loadDatabase(options.storage)
): AxiosAdapter {
  function scheduleStep(step: () => void): void {
    setTimeout(() => {
      step()
      saveDatabase(options.storage, database)
    }, options.stepIntervalMs ?? DEFAULT_STEP_INTERVAL_MS)
  }

  function handleRequest(config: InternalAxiosRequestConfig): unknown {
    const { handler, params, isPublic } = findRoute(
      `${config.method?.toUpperCase()} ${config.url}`
    )
    const token = String(config.headers.Authorization).replace('Bearer ', '')
    const data = database.accountsByEmail[database.emailsByToken[token]]
    if (!data && !isPublic) {
      throw new HttpError(401, 'not_authenticated')
    }
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data
    const request = {
      body,
      params,
      query: config.params ?? {},
      database,
      token,
      data,
      options,
      scheduleStep,
    }
    return handler(request as ApiRequest<never>)
  }

  // Ads that were running when the page was closed continue.
  for (const { ads } of Object.values(database.accountsByEmail)) {
    ads.forEach((ad) => advanceAd(ad, { options, scheduleStep }))
  }

  return async (config) => {
    try {
      return createResponse(config, 200, handleRequest(config))
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error
      }
      const response = createResponse(config, error.status, error.body)
      if (config.validateStatus?.(error.status)) {
        return response
      }
      throw new AxiosError(error.message, undefined, config, null, response)
    } finally {
      saveDatabase(options.storage, database)
    }
  }
}
