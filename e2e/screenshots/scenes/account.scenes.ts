import { importVideos, TO_FOOTAGE } from '../support/createFlow'
import { addFilmedProduct } from '../support/sampleData'
import { scene } from '../support/scene'

scene('settings', async ({ app }) => {
  app.denyPermissions('notifications')
  await app.launch('Settings')
  await app.captureState('settings', 'seller@example.com')
  await app.pressButtons('Sign out')
  await app.captureState('settings-sign-out', 'Sign out?')
  await app.pressButtons('Cancel', 'Delete account')
  await app.captureState('settings-delete', 'Delete your account?')
  await app.pressButtons('Keep my account', 'Licences')
  await app.captureState('settings-licences', 'open-source software')
  await app.pressButtons(/^Inter/)
  await app.captureState('settings-licence-text', 'SIL OPEN FONT LICENSE')
})

scene('settings-uploading', async ({ api, app }) => {
  addFilmedProduct(api.data)
  await api.blockRequests('/uploads/*')
  await app.launch(...TO_FOOTAGE)
  await importVideos(app, 'mug-box.mp4', 'mug-wide.mp4')
  await app.pressButtons('Back', 'Close', 'Settings', 'Sign out')
  await app.captureState('settings-sign-out-uploading', "2 clips haven't been")
})

scene('settings-subscriber', async ({ api, app }) => {
  api.data.account.email = 'orders.and.wholesale@morning-mug-studio.example.com'
  api.data.account.subscription_tier = 'monthly'
  await app.launch('Settings')
  await app.captureState('settings-subscriber', 'Monthly plan')
  await api.failRequests('/account')
  await app.pressButtons('Delete account', 'Delete my account')
  await app.captureState('settings-delete-error', 'server_error')
})
