import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain'
import type { TokenStorage } from '../types'

const KEYCHAIN_ITEM = { service: 'com.hookline.app.session' }

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword(KEYCHAIN_ITEM)
    return credentials ? credentials.password : null
  },

  async setToken(token) {
    await setGenericPassword('session', token, {
      ...KEYCHAIN_ITEM,
      // A token belongs to one device, so a backup must not carry it to another.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  },

  async clearToken() {
    await resetGenericPassword(KEYCHAIN_ITEM)
  },
}
