import axios, { type AxiosAdapter } from 'axios'
import type { AppleSignInRequest } from '@/api/generated/model'
import type { AppleCredential, NotificationTarget } from '@/services/types'

export interface PushMessage {
  id: string
  title: string
  body: string
  target: NotificationTarget
}

interface PushMessageResponse extends Omit<PushMessage, 'target'> {
  data: { project_id: string; ad_id: string }
}

export type DevClient = ReturnType<typeof createDevClient>

/** Calls the routes that only the server's development settings add. */
export function createDevClient(serverUrl: string) {
  const client = axios.create({ baseURL: `${serverUrl}/dev` })
  return {
    async getSignInCode(email: string): Promise<string> {
      const response = await client.get<{ code: string }>('/sign-in-code', {
        params: { email },
      })
      return response.data.code
    },

    async createAppleCredential(): Promise<AppleCredential> {
      const { data } = await client.post<
        Record<keyof AppleSignInRequest, string>
      >('/apple-credential', {})
      return {
        identityToken: data.identity_token,
        nonce: data.nonce,
        authorizationCode: data.authorization_code,
      }
    },

    async listPushMessages(token: string): Promise<PushMessage[]> {
      const response = await client.get<{ results: PushMessageResponse[] }>(
        '/push-notifications',
        { params: { token } }
      )
      return response.data.results.map(({ data, ...message }) => ({
        ...message,
        target: { projectId: data.project_id, adId: data.ad_id },
      }))
    },
  }
}

/** Wraps `adapter` to report the code that a sign-in request has just sent. */
export function observeSignInCodes(
  adapter: AxiosAdapter,
  devClient: DevClient,
  onCode: (email: string, code: string) => void
): AxiosAdapter {
  return async (config) => {
    const response = await adapter(config)
    if (config.url?.endsWith('/auth/code/request')) {
      const { email } = JSON.parse(config.data as string) as { email: string }
      onCode(email, await devClient.getSignInCode(email))
    }
    return response
  }
}
