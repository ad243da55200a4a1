import { openPanel, TO_FOOTAGE } from '../support/createFlow'
import { addFilmedProduct } from '../support/sampleData'
import { scene } from '../support/scene'

scene('record', async ({ api, app }) => {
  await api.blockRequests('/uploads/*')
  await app.launch('Create an ad')
  await app.enterText('Name', 'Morning Mug')
  await app.pressButtons('Next')
  await app.captureState('footage-empty', 'Add your footage')
  await app.pressButtons('Reuse')
  await app.captureState('footage-reuse-empty', 'No clips yet')
  await app.pressButtons('Add new footage', 'Record')
  await app.captureState('record', '1080p')
  await app.pressButtons('Start recording')
  await app.captureState('record-running', /^0:(?!0[01])/)
  await app.pressButtons('Stop recording')
  await app.captureState('record-review', 'Retake')
  await app.pressButtons('Back')
  await app.captureState('record-discard', 'Discard this take?')
  await app.pressButtons('Cancel', 'Keep')
  await app.captureState('record-kept', 'Shot 2 of 4')
  await app.pressButtons('Skip this shot', 'Skip this shot', 'Skip this shot')
  await app.captureState('record-complete', 'Shot list done')
  await app.pressButtons('Done, 1 clip kept')
  await app.captureState('footage-recorded', 'Keep original sound')
  await app.pressButtons('Remove Whole product')
  await app.captureState('footage-delete-recording', 'Delete this recording?')
})

scene('record-unavailable', async ({ api, app, page }) => {
  addFilmedProduct(api.data)
  await app.launch(...TO_FOOTAGE, 'Record')
  await page.locator('video').dispatchEvent('error', { bubbles: false })
  await app.captureState('record-error', "The camera didn't start")
  const panel = await openPanel(page)
  await panel.getByRole('switch', { name: 'Camera' }).uncheck()
  await app.captureState('record-denied', 'Film your product')
})
