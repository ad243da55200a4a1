import { scene } from '../support/scene'

scene('settings', async ({ app }) => {
  app.denyPermissions('notifications')
  await app.launch('Settings')
  await app.captureState('settings', 'seller@example.com')
  await app.pressButtons('Licences')
  await app.captureState('settings-licences', 'open-source software')
  await app.pressButtons('Back', 'Sign out')
  await app.captureState('settings-sign-out', 'Sign out?')
  await app.pressButtons('Cancel', 'Delete account')
  await app.captureState('settings-delete', 'Delete your account?')
})
