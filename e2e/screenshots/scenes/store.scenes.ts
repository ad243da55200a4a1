import { addProject, LONG_PRODUCT_NAME } from '../support/sampleData'
import { scene } from '../support/scene'

scene('store', async ({ api, app }) => {
  addProject(api.data, [{}, {}], LONG_PRODUCT_NAME)
  await app.launch(/^Balance/)
  await app.captureState('store', 'Welcome credits')
  await app.pressButtons(/^Subscribe/)
  await app.captureState('store-subscribed', 'Manage plan')
  await app.setOffline(true)
  await app.captureState('store-offline', "You're offline")
})

scene('store-unavailable', async ({ api, app }) => {
  await app.setStorageItems({
    'preview:billing': JSON.stringify({ state: { outcome: 'unavailable' } }),
  })
  await api.blockRequests('/credits/ledger*')
  await app.launch(/^Balance/)
  await app.captureState('store-unavailable', "The store isn't available")
})
