import { addProject, LONG_PRODUCT_NAME } from '../support/sampleData'
import { scene } from '../support/scene'

const BUY_PACK = /^Buy 100 credits/

scene('store', async ({ api, app }) => {
  addProject(api.data, [{}, {}], LONG_PRODUCT_NAME)
  await app.launch(/^Balance/)
  await app.captureState('store', 'Welcome credits')
  await app.pressButtons(/^Subscribe/)
  await app.captureState('store-subscribed', 'Manage plan')
  await app.setOffline(true)
  await app.captureState('store-offline', "You're offline")
})

scene('store-loading', async ({ api, app }) => {
  await api.blockRequests('/store/products*')
  await api.blockRequests('/credits/ledger*')
  await app.launch(/^Balance/)
  await app.captureState('store-loading', 'History')
})

scene('store-unavailable', async ({ api, app }) => {
  await app.setPurchaseOutcome('unavailable')
  await api.failRequests('/credits/ledger*')
  await app.launch(/^Balance/)
  await app.captureState('store-history-error', 'server_error')
  await api.restoreRequests('/credits/ledger*')
  await app.pressButtons('Try again')
  await app.captureState('store-unavailable', 'Welcome credits')
})

scene('store-pending', async ({ app }) => {
  await app.setPurchaseOutcome('pending')
  await app.launch(/^Balance/, BUY_PACK)
  await app.captureState('store-pending', 'waiting for approval')
})

scene('store-purchase', async ({ api, app }) => {
  await api.failRequests('/purchases', 'invalid_receipt')
  await app.launch(/^Balance/, BUY_PACK)
  await app.captureState('store-refused', "We couldn't confirm")
  await api.blockRequests('/purchases')
  await app.pressButtons(BUY_PACK)
  await app.captureState('store-purchasing', 'Loading')
})
