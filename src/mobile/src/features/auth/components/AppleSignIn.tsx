import { useMutation } from '@tanstack/react-query'
import { useIsOnline } from '@/api/connectivity'
import { signInWithApple } from '@/api/generated/endpoints'
import { ErrorBanner } from '@/components/ErrorBanner'
import { useServices } from '@/services/ServicesContext'
import type { Services } from '@/services/types'
import { startSession } from '../session'

async function runAppleSignIn(services: Services): Promise<void> {
  const credential = await services.appleAuth.signIn()
  if (!credential) {
    return
  }
  const session = await signInWithApple({
    identity_token: credential.identityToken,
    nonce: credential.nonce,
    authorization_code: credential.authorizationCode,
  })
  await startSession(services, session)
}

export function AppleSignIn() {
  const services = useServices()
  const signIn = useMutation({ mutationFn: () => runAppleSignIn(services) })
  const isOnline = useIsOnline()
  // Apple's button has no disabled state.
  if (!services.appleAuth.isSupported || !isOnline) {
    return null
  }

  function handlePress(): void {
    if (!signIn.isPending) {
      signIn.mutate()
    }
  }

  return (
    <>
      <ErrorBanner error={signIn.error} />
      <services.appleAuth.Button onPress={handlePress} />
    </>
  )
}
