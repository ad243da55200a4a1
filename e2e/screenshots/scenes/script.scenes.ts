import { addProject } from '../support/sampleData'
import { scene } from '../support/scene'

const TO_SCRIPT = [/Morning Mug/, 'Review script']
const HOOK_LINE = /^Hook/

scene('script', async ({ api, app }) => {
  addProject(api.data, [{}, {}, {}])
  await app.launch(...TO_SCRIPT)
  await app.captureState('script', 'Approve and next')
  await app.pressButtons(HOOK_LINE)
  await app.enterText('Words to say', '☕')
  await app.captureState('script-invalid-line', 'reads English letters')
  await app.enterText('Words to say', 'Need a better mug?')
  await app.captureState('script-editing', 'Re-voice')
  await app.setOffline(true)
  await app.captureState('script-offline', /offline/i)
  await app.pressButtons('Save for later')
  await app.setOffline(false)
  await app.captureState('script-unvoiced', 'Not voiced yet')
  await app.pressButtons(HOOK_LINE, 'Remove line')
  await app.captureState('script-remove-line', 'Remove this line?')
  await app.pressButtons(/^Remove/, 'Add a line')
  await app.captureState('script-new-line', 'Words to say')
  await app.pressButtons('Cancel', 'Watch', 'Pause')
  await app.captureState('script-watch', 'Playback position')
})

scene('script-revoice', async ({ api, app }) => {
  addProject(api.data)
  await api.failRequests('/ads/*/revoice', 'speech_failed')
  await app.launch(...TO_SCRIPT, HOOK_LINE)
  await app.enterText('Words to say', 'Need a better mug?')
  await app.pressButtons(/^Re-voice/)
  await app.captureState('script-revoice-failed', "couldn't voice that line")
  await api.restoreRequests('/ads/*/revoice')
  await app.pressButtons(/^Try again/)
  await app.captureState('script-revoicing', 'Re-voicing…')
})

scene('script-deleted-media', async ({ api, app }) => {
  const [ad] = addProject(api.data, [
    { is_render_outdated: true, is_voiceover_muted: true },
  ])
  ad.segments[0].clip_id = 'deleted'
  ad.voice = { ...ad.voice, is_deleted: true }
  await app.launch(...TO_SCRIPT)
  await app.captureState('script-deleted-media', 'voice was deleted')
})

scene('script-empty', async ({ api, app }) => {
  addProject(api.data, [{ voice_lines: [] }])
  await api.failRequests('/ads/*/approve')
  await app.launch(...TO_SCRIPT)
  await app.captureState('script-empty', 'no voiceover')
  await app.pressButtons('Approve')
  await app.captureState('script-approval-failed', 'server_error')
})
