import {
  AppleButton,
  appleAuth as nativeAppleAuth,
} from '@invertase/react-native-apple-authentication'
import { StyleSheet } from 'react-native'
import { radius } from '@/components/theme'
import type {
  AppleAuthService,
  AppleButtonProps,
  AppleCredential,
} from '../types'

async function signIn(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce and sends its SHA-256 digest to Apple.
    const { identityToken, nonce, authorizationCode } =
      await nativeAppleAuth.performRequest({
        requestedOperation: nativeAppleAuth.Operation.LOGIN,
        requestedScopes: [nativeAppleAuth.Scope.EMAIL],
      })
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode')
    }
    return { identityToken, nonce, authorizationCode }
  } catch (error) {
    if ((error as { code?: string }).code === nativeAppleAuth.Error.CANCELED) {
      return null
    }
    throw error
  }
}

function ContinueWithAppleButton({ onPress }: AppleButtonProps) {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={radius.button}
      onPress={() => onPress()}
      style={styles.button}
    />
  )
}

export const appleAuth: AppleAuthService = {
  isSupported: nativeAppleAuth.isSupported,
  signIn,
  Button: ContinueWithAppleButton,
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 52 },
})
