import { scene } from '../support/scene'

scene('sign-in', async ({ api, app }) => {
  await app.launchSignedOut()
  await app.captureState('sign-in', 'credits are on us')
  await app.pressButtons('Email me a code')
  await app.captureState('sign-in-invalid', 'Enter an email address')
  await app.setOffline(true)
  await app.enterText('Email address', 'seller@example.com')
  await app.captureState('sign-in-offline', 'Needs internet connection')
  await app.setOffline(false)
  await app.pressButtons('Email me a code')
  await app.captureState('sign-in-code', 'Check your email')
  await api.failRequests('/auth/code/verify', 'invalid_code')
  await app.enterText('Six-digit code', '123456')
  await app.captureState('sign-in-code-error', "That code isn't right")
})
