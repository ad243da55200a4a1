import axios, { type AxiosRequestConfig } from 'axios'

const REQUEST_TIMEOUT_MS = 30_000

export type ApiSettings = {
  /** Ends with the API's base path, as in `https://example.com/api/v1`. */
  baseUrl: string
  adapter?: AxiosRequestConfig['adapter']
}

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS })

export function configureHttpClient({ baseUrl, adapter }: ApiSettings): void {
  httpClient.defaults.baseURL = baseUrl
  httpClient.defaults.adapter = adapter ?? axios.defaults.adapter
}
