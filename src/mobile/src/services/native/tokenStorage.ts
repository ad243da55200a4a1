import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'
import type { TokenStorage } from '../types'

const SESSION_SERVICE = 'com.hookline.app.session'
const REVOCATION_SERVICE = 'com.hookline.app.revocation'

async function readSecret(service: string): Promise<string | null> {
  // A Keystore entry becomes unreadable when the device is restored from a backup.
  const credentials = await getGenericPassword({ service }).catch(() => null)
  return credentials ? credentials.password : null
}

async function writeSecret(service: string, secret: string): Promise<void> {
  await setGenericPassword('session', secret, {
    service,
    // A token belongs to one device, so a backup must not carry it to another.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
}

export const tokenStorage: TokenStorage = {
  getToken: () => readSecret(SESSION_SERVICE),
  setToken: (token) => writeSecret(SESSION_SERVICE, token),

  async clearToken() {
    await resetGenericPassword({ service: SESSION_SERVICE })
  },

  async getUnrevokedTokens() {
    const json = await readSecret(REVOCATION_SERVICE)
    return json ? JSON.parse(json) : []
  },

  setUnrevokedTokens: (tokens) =>
    writeSecret(REVOCATION_SERVICE, JSON.stringify(tokens)),
}
