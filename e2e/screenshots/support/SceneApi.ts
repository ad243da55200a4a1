import { join } from 'node:path'
import type { Page, Route } from '@playwright/test'
import { createInMemoryApi } from '../../../src/mobile/dev/api/createInMemoryApi'
import {
  createDatabase,
  createSession,
} from '../../../src/mobile/dev/api/database'
import { config } from '../../../src/mobile/dev/api/records'
import { createFakeStorage } from '../../../src/mobile/dev/services/fakeStorage'
import { ROOT_DIRECTORY } from '../../support/environment'
import { MEDIA_URL, SAMPLE_MEDIA } from './sampleData'

const API_PATH = '/api/v1'
const DEV_DIRECTORY = join(ROOT_DIRECTORY, 'src/mobile/dev')
const EMAIL = 'seller@example.com'
// Longer than any scene, so that a job stays in the state that the scene gave it.
const STEP_INTERVAL_MS = 3_600_000
const CONFIG_WITH_LEGAL_LINKS = {
  ...config,
  terms_url: 'https://hookline.example.com/terms',
  privacy_url: 'https://hookline.example.com/privacy',
}

/** Serves the page's requests from the in-memory API, which has one account. */
export class SceneApi {
  private readonly page: Page
  private readonly database = createDatabase()
  private readonly adapter = createInMemoryApi(
    {
      storage: createFakeStorage(),
      media: SAMPLE_MEDIA,
      stepIntervalMs: STEP_INTERVAL_MS,
    },
    this.database
  )
  readonly session = createSession(this.database, EMAIL, SAMPLE_MEDIA)
  readonly data = this.database.accountsByEmail[EMAIL]

  constructor(page: Page) {
    this.page = page
  }

  async installRoutes(): Promise<void> {
    await this.page.route(`**${API_PATH}/**`, (route) =>
      this.handleRequest(route)
    )
    await this.page.route(`**${API_PATH}/config`, (route) =>
      route.fulfill({ json: CONFIG_WITH_LEGAL_LINKS })
    )
    await this.page.route('**/dev/{sign-in-code,apple-credential}*', (route) =>
      route.fulfill({ json: {} })
    )
    await this.page.route(`${MEDIA_URL}/**`, (route) =>
      route.fulfill({
        path: route.request().url().replace(MEDIA_URL, DEV_DIRECTORY),
      })
    )
  }

  /** Leaves the requests that match `pathGlob`, such as `/ads/*`, pending. */
  async blockRequests(pathGlob: string): Promise<void> {
    await this.page.route(`**${API_PATH}${pathGlob}`, () => {})
  }

  /** Responds with status 400, which the app reports without retrying. */
  async failRequests(pathGlob: string, code = 'server_error'): Promise<void> {
    await this.page.route(`**${API_PATH}${pathGlob}`, (route) =>
      route.fulfill({ status: 400, json: { code, message: code } })
    )
  }

  /** Undoes `blockRequests` and `failRequests` for the same `pathGlob`. */
  async restoreRequests(pathGlob: string): Promise<void> {
    await this.page.unroute(`**${API_PATH}${pathGlob}`)
  }

  private async handleRequest(route: Route): Promise<void> {
    const request = route.request()
    const url = new URL(request.url())
    const headers = request.headers()
    const isJson = headers['content-type'] === 'application/json'
    const requestConfig = {
      method: request.method(),
      url: url.pathname.replace(API_PATH, ''),
      params: Object.fromEntries(url.searchParams),
      headers: { Authorization: headers.authorization },
      data: isJson ? request.postData() : request.postDataBuffer(),
    } as Parameters<typeof this.adapter>[0]
    const { status, data } = await this.adapter(requestConfig).catch(
      (error) => error.response ?? Promise.reject(error)
    )
    await route.fulfill({ status, json: data })
  }
}
