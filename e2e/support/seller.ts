import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { type APIRequestContext, expect } from '@playwright/test'
import type {
  Account,
  Ad,
  Clip,
  NewProductRequest,
  NewProjectRequest,
  Product,
  Project,
} from '../../src/mobile/src/api/generated/model'
import { SAMPLE_DIRECTORY, SERVER_URL } from './environment'

export const RENDER_TIMEOUT_MS = 240_000

export const SAMPLE_PRODUCT = {
  name: 'Morning Mug',
  description: 'A stoneware mug with a deep teal glaze.',
  key_points: ['Holds 350 ml', 'Dishwasher safe', 'Glazed by hand'],
  price_text: '$24',
}

/** A new account on the real server, for arranging and inspecting its data. */
export class Seller {
  readonly email = `seller-${randomUUID().slice(0, 8)}@example.com`
  private readonly request: APIRequestContext
  private token: string | null = null

  constructor(request: APIRequestContext) {
    this.request = request
  }

  private async sendRequest(method: string, path: string, data?: object) {
    const headers = this.token
      ? { Authorization: `Bearer ${this.token}` }
      : undefined
    const response = await this.request.fetch(SERVER_URL + path, {
      method,
      data,
      headers,
    })
    const text = await response.text()
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned status ${response.status()}: ${text}`
      )
    }
    return text ? JSON.parse(text) : null
  }

  /** Calls `path` under /api/v1, signing in on first use. */
  async callApi(method: string, path: string, data?: object) {
    if (!this.token) {
      const { email } = this
      await this.sendRequest('POST', '/api/v1/auth/code/request', { email })
      const code = await this.getSignInCode()
      const session = await this.sendRequest(
        'POST',
        '/api/v1/auth/code/verify',
        { email, code }
      )
      this.token = session.token
    }
    return this.sendRequest(method, `/api/v1${path}`, data)
  }

  async getSignInCode(): Promise<string> {
    const { code } = await this.sendRequest(
      'GET',
      `/dev/sign-in-code?email=${this.email}`
    )
    return code
  }

  async getBalance(): Promise<number> {
    const account: Account = await this.callApi('GET', '/account')
    return account.credit_balance
  }

  async grantCredits(creditAmount: number): Promise<void> {
    await this.sendRequest('POST', '/dev/credits', {
      email: this.email,
      credit_amount: creditAmount,
    })
  }

  async failNextAds(failureCount: number): Promise<void> {
    await this.sendRequest('POST', '/dev/ad-failures', {
      email: this.email,
      failure_count: failureCount,
    })
  }

  createProduct(fields: NewProductRequest = SAMPLE_PRODUCT): Promise<Product> {
    return this.callApi('POST', '/products', fields)
  }

  /** Uploads a sample clip, or any file of up to 8 MiB given by its absolute path. */
  async createClip(product: Product, fileName = 'mug-wide.mp4'): Promise<Clip> {
    const content = await readFile(resolve(SAMPLE_DIRECTORY, fileName))
    const upload = await this.callApi('POST', '/uploads', {
      kind: 'clip',
      size_bytes: content.length,
    })
    await this.callApi('PUT', `/uploads/${upload.id}?offset_bytes=0`, content)
    await this.callApi('POST', `/uploads/${upload.id}/complete`)
    return this.callApi('POST', '/clips', {
      upload_id: upload.id,
      product_id: product.id,
      source: 'imported',
    })
  }

  /** Starts one 15 s ad of the sample product from two sample clips. */
  async createProject(
    options: Partial<NewProjectRequest> = {}
  ): Promise<Project> {
    const product = await this.createProduct()
    const clips = [
      await this.createClip(product),
      await this.createClip(product, 'mug-orbit.mp4'),
    ]
    const voices = await this.callApi('GET', '/voices')
    return this.callApi('POST', '/projects', {
      product_id: product.id,
      clips: clips.map((clip) => ({
        clip_id: clip.id,
        in_ms: 0,
        out_ms: clip.duration_ms,
      })),
      variant_count: 1,
      target_length_sec: 15,
      voice_id: voices.results[0].id,
      include_subtitles: true,
      ...options,
    })
  }

  getAd(adId: string): Promise<Ad> {
    return this.callApi('GET', `/ads/${adId}`)
  }

  async waitForAdState(adId: string, expectedState: Ad['state']): Promise<Ad> {
    await expect
      .poll(async () => (await this.getAd(adId)).state, {
        timeout: RENDER_TIMEOUT_MS,
      })
      .toBe(expectedState)
    return this.getAd(adId)
  }

  async createReadyAd(): Promise<Ad> {
    const project = await this.createProject()
    return this.waitForAdState(project.ads[0].id, 'ready')
  }
}
