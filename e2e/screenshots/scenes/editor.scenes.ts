import { getButton } from '../../support/navigation'
import { addProject, MEDIA_URL } from '../support/sampleData'
import { scene } from '../support/scene'

const TO_EDITOR = [/Morning Mug/, 'Edit']

scene.beforeEach(({ api }) => {
  addProject(api.data)
})

scene('editor-shot', async ({ app }) => {
  await app.launch(...TO_EDITOR, 'Edit shot')
  await app.captureState('editor-shot', 'Split')
  await app.pressButtons('Speed')
  await app.captureState('editor-speed', 'Common speeds')
  await app.pressButtons('Done', 'Motion')
  await app.pressControl('switch', 'AI zoom')
  await app.captureState('editor-motion', 'Focus point')
  await app.pressButtons('Done', 'Text')
  await app.captureState('editor-text', 'Text on this shot')
  await app.pressButtons('Done', 'Sound')
  await app.captureState('editor-sound', 'Keep original sound')
  await app.pressButtons('Done', 'Delete', 'Delete')
  await app.captureState('editor-too-short', 'Fit length')
  await app.pressButtons('Discard')
  await app.captureState('editor-discard', 'Discard your edits?')
})

scene('editor-ad', async ({ app }) => {
  await app.launch(...TO_EDITOR)
  await app.captureState('editor', 'Edit shot')
  await app.pressButtons('Full screen')
  await app.captureState('editor-full-screen', 'Playback position')
  await app.pressButtons('Exit full screen', 'Voice')
  await app.captureState('editor-voice', 'Mute the voiceover')
  await app.pressButtons('Done', /^Edit line:/)
  await app.captureState('editor-line', 'Words to say')
  await app.pressButtons('Cancel', 'Captions')
  await app.pressControl('radio', 'Clean')
  await app.captureState('editor-captions', 'Captions on the video')
  await app.pressButtons('Done')
  await app.setOffline(true)
  await app.captureState('editor-offline', 'Needs internet connection')
  await app.setOffline(false)
  await app.pressButtons('Render · Free')
  await app.captureState('editor-rendering', 'Rendering')
  await app.pressButtons('Add clip')
  await app.captureState('editor-add-clip', 'Add a clip')
})

scene('editor-conflict', async ({ api, app }) => {
  await app.launch(...TO_EDITOR, 'Captions')
  Object.assign(api.data.ads[0], { timeline_version: 2, subtitle_style: null })
  await app.pressControl('radio', 'Clean')
  await app.captureState('editor-conflict', 'changed on another device')
})

scene('editor-unavailable', async ({ api, app }) => {
  await api.blockRequests('/ads/*')
  await app.launch(/Morning Mug/, 'Review script')
  await app.captureState('script-loading', 'Loading')
  await app.pressButtons('Back', 'Edit')
  await app.captureState('editor-loading', 'Loading')
  await app.pressButtons('Close')
  await api.failRequests('/ads/*')
  await app.pressButtons('Edit')
  await app.captureState('editor-error', 'Try again')
  await api.restoreRequests('/ads/*')
  api.data.ads[0].render_version = 0
  await app.pressButtons('Try again')
  await app.captureState('editor-not-ready', "isn't ready")
})

scene('editor-gestures', async ({ app, page }) => {
  await app.launch(...TO_EDITOR, 'Edit shot')
  await page.getByRole('slider', { name: 'Trim end' }).hover()
  await page.mouse.down()
  await page.getByRole('slider', { name: 'Trim start' }).hover()
  await app.captureState('editor-trimming', 'A shot lasts at least')
  await page.mouse.up()
  await getButton(page, /^Shot 2,/).hover()
  await page.mouse.down()
  await app.captureState('editor-reordering', 'Drag to reorder')
})

scene('editor-deleted-media', async ({ api, app }) => {
  const [ad] = api.data.ads
  ad.segments[0].clip_id = 'deleted'
  ad.voice = { ...ad.voice, is_deleted: true }
  api.data.voices.shift()
  await app.launch(...TO_EDITOR)
  await app.captureState('editor-clip-deleted', 'Replace clip')
  await app.pressButtons('Replace clip', /Whole mug/, /^Edit line:/)
  await app.captureState('editor-voice-deleted', 'voice was deleted')
  await app.pressButtons('Change voice')
  await app.pressControl('radio', /Rowan/)
  await app.captureState('editor-voice-change', /^Change voice, \d credits/)
  await api.failRequests('/ads/*/voice', 'speech_failed')
  await app.pressButtons(/^Change voice/)
  await app.captureState('editor-voice-failed', "couldn't change the voice")
})

scene('editor-failures', async ({ api, app }) => {
  Object.assign(api.data.ads[0], {
    error_code: 'render_failed',
    is_render_outdated: true,
  })
  await app.launch(...TO_EDITOR)
  await app.captureState('editor-render-failed', 'The render failed')
  await api.failRequests('/ads/*/timeline')
  await app.setOffline(true)
  await app.pressButtons(/^Edit line:/)
  await app.enterText('Words to say', 'Are you after a better mug?')
  await app.captureState('editor-line-offline', 'when you render')
  await app.pressButtons('Save for later')
  await app.setOffline(false)
  await app.captureState('editor-save-failed', "We'll keep trying")
})

scene('editor-without-media', async ({ api, app, page }) => {
  api.data.ads[0].voice_lines = []
  await page.route(`${MEDIA_URL}/**/*.mp4`, (route) => route.abort())
  await app.launch(...TO_EDITOR)
  await app.captureState('editor-not-loaded', 'Reload')
  await app.pressButtons('Edit shot', 'Split')
  await app.captureState('editor-split-rejected', 'Split at least')
})
