import { TO_FOOTAGE, TO_OPTIONS } from '../support/createFlow'
import { addFilmedProduct, LONG_PRODUCT_NAME } from '../support/sampleData'
import { scene } from '../support/scene'

scene('options', async ({ api, app }) => {
  addFilmedProduct(api.data)
  await app.launch(...TO_OPTIONS)
  await app.captureState('options', 'left after this')
  await api.failRequests('/projects')
  await app.pressButtons(/^Create 3 ads/)
  await app.captureState('options-error', 'nothing was charged')
  await app.pressButtons('Dismiss')
  await app.setOffline(true)
  await app.captureState('options-offline', 'Needs internet connection')
  await app.setOffline(false)
  await app.pressControl('radio', /^5$/)
  await app.pressControl('radio', '60 s')
  await app.captureState('options-low-balance', 'Get credits')
  await app.pressButtons(/^Get credits/)
  await app.captureState('store-shortfall', 'more credits')
  await app.pressButtons('Back', 'Change voice')
  await app.captureState('options-voice', 'Choose a voice')
})

scene('options-warnings', async ({ api, app }) => {
  const [clip] = addFilmedProduct(api.data)
  Object.assign(clip, {
    width: 1920,
    height: 1080,
    duration_ms: 20_000,
    focus_x: 0.75,
    is_product_cropped: true,
  })
  api.data.products[0].non_english_fields = ['description']
  await app.launch(...TO_FOOTAGE, /^Use these/)
  await app.pressControl('switch', 'Keep original sound')
  await app.pressControl('switch', "I'm talking in this clip")
  await app.captureState('footage-cropped', 'The vertical crop cuts off')
  await app.pressButtons('Next')
  await app.captureState('options-warnings', 'You talk for 20 s')
  await api.blockRequests('/projects')
  await app.pressButtons('Use 30 s', /^Create 3 ads/)
  await app.captureState('options-crop', 'Keep your product in view?')
  await app.pressButtons(/^Follow it and create/)
  await app.captureState('options-sending', 'Starting your ads')
})

scene('options-draft', async ({ api, app }) => {
  addFilmedProduct(api.data, LONG_PRODUCT_NAME)
  await app.launch(...TO_OPTIONS)
  await app.captureState('options-long-name', 'Make it yours')
  await app.pressButtons('Back', 'Back', 'Close')
  await app.captureState('home-draft', 'Continue your draft')
  await app.pressButtons('Discard draft')
  await app.captureState('home-discard-draft', 'Discard this draft?')
  await app.pressButtons('Cancel', 'Create an ad')
  await app.captureState('home-replace-draft', 'Replace your draft?')
})
