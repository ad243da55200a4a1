import { addClone } from '../../../src/mobile/dev/testing/voiceFactories'
import { SAMPLE_MEDIA } from '../support/sampleData'
import { scene } from '../support/scene'
import { installSpeechMicrophone } from '../support/speechMicrophone'

scene('voices', async ({ api, app, page }) => {
  await installSpeechMicrophone(page)
  await app.launch(/^Voices/)
  await app.captureState('voices', 'Clara')
  await app.pressButtons('Create my voice')
  await app.captureState('voice-consent', 'Tick the box')
  await app.pressControl('checkbox', 'This is my own voice')
  await app.captureState('voice-consent-checked', 'Tap to record')
  await app.pressButtons('Start recording')
  await app.captureState('voice-consent-recording', /^0:(?!0[01])/)
  await app.pressButtons('Stop recording')
  await app.captureState('voice-review', 'Use this recording')
  await api.failRequests('/uploads')
  await app.pressButtons('Use this recording')
  await app.captureState('voice-send-error', 'server_error')
  await app.pressButtons('Close')
  await app.captureState('voice-discard', 'Discard this recording?')
})

scene('voice-passage', async ({ api, app, page }) => {
  await installSpeechMicrophone(page)
  addClone(api.data, { status: 'recording', preview_url: null })
  await app.launch(/^Voices/, 'Finish My voice')
  await app.captureState('voice-passage', 'Now read this aloud')
  await app.pressButtons('Start recording', 'Stop recording')
  await app.captureState('voice-passage-too-short', 'That was under 30 seconds')
  await app.pressButtons('Record again', 'Start recording')
  await app.captureState('voice-passage-recording', 'Good level')
})

scene('voice-consent-refused', async ({ api, app, page }) => {
  const clone = addClone(api.data, { status: 'processing', consent_at: null })
  await app.launch(/^Voices/)
  await app.captureState('voices-processing', 'Checking your consent')
  await app.pressButtons('Finish My voice')
  await app.captureState('voice-consent-checking', 'This takes a few seconds')
  clone.status = 'failed'
  clone.error_code = 'consent_not_heard'
  await app.captureState('voice-consent-refused', 'consent_not_heard')
  await page.context().clearPermissions()
  await app.pressControl('checkbox', 'This is my own voice')
  await app.pressButtons('Start recording')
  await app.captureState('voice-microphone-error', "microphone didn't record")
})

scene('voice-passage-refused', async ({ api, app }) => {
  addClone(api.data, { status: 'failed', error_code: 'speaker_mismatch' })
  await app.launch(/^Voices/)
  await app.captureState('voices-failed', 'Needs a new recording')
  await app.pressButtons('Finish My voice')
  await app.captureState('voice-passage-refused', 'speaker_mismatch')
})

scene('voice-processing', async ({ api, app }) => {
  const clone = addClone(api.data, {
    status: 'processing',
    preview_url: SAMPLE_MEDIA.takeUrl,
  })
  await app.launch(/^Voices/, 'Finish My voice')
  await app.captureState('voice-processing', 'You can leave')
  clone.status = 'ready'
  await app.captureState('voice-ready', 'Your voice is ready')
  await app.pressButtons('Done', 'Delete My voice')
  await app.captureState('voices-delete', 'This erases your recordings')
  await app.pressButtons('Cancel')
  await app.setOffline(true)
  await app.captureState('voices-offline', "You're offline")
})

scene('voices-unavailable', async ({ api, app }) => {
  app.denyPermissions('microphone')
  await api.blockRequests('/voices*')
  await app.launch(/^Voices/)
  await app.captureState('voices-loading', 'Loading')
  await api.failRequests('/voices*')
  await app.launch(/^Voices/)
  await app.captureState('voices-error', 'Try again')
  await api.restoreRequests('/voices*')
  await app.pressButtons('Try again', 'Create my voice')
  await app.captureState('voice-denied', 'Open settings')
})
