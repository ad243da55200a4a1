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
  await app.enterText('Six-digit code', '123456')
  await app.captureState('sign-in-code-error', "That code isn't right")
  await api.failRequests('/auth/code/request', 'rate_limited')
  await app.pressButtons('Back', 'Email me a code')
  await app.captureState('sign-in-rate-limited', 'Too many tries')
  await api.failRequests('/auth/apple', 'invalid_identity_token')
  await app.launchSignedOut()
  await app.pressButtons('Continue with Apple')
  await app.captureState('sign-in-apple-error', "Apple couldn't confirm")
})

scene('sign-in-restore', async ({ api, app }) => {
  await api.blockRequests('/account')
  await app.launch()
  await app.captureState('sign-in-restoring', 'Loading')
  await api.failRequests('/account')
  await app.launch()
  await app.captureState('sign-in-restore-error', 'Try again')
})

scene('sign-in-expired', async ({ api, app }) => {
  api.session.token = 'revoked-token'
  await app.launch()
  await app.captureState('sign-in-expired', "You've been signed out")
})
