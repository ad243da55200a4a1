import type { ComponentType } from 'react'

export interface AppleCredential {
  identityToken: string
  /** The raw nonce. `identityToken` holds its SHA-256 digest. */
  nonce: string
  authorizationCode: string
}

export interface AppleButtonProps {
  onPress: () => void
}

export interface AppleAuthService {
  isSupported: boolean
  /** Resolves to null when the user cancels. */
  signIn: () => Promise<AppleCredential | null>
  /** Apple's white button, at full width and the primary button's height. */
  Button: ComponentType<AppleButtonProps>
}
