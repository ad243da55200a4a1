import { addProject } from '../support/sampleData'
import { scene } from '../support/scene'

const TO_EDITOR = [/Morning Mug/, 'Edit']

scene.beforeEach(({ api }) => {
  addProject(api.data)
})

scene('script', async ({ app }) => {
  await app.launch(/Morning Mug/, 'Review script')
  await app.captureState('script', 'From your key points')
  await app.pressButtons(/^(?!Play).*Still looking/)
  await app.enterText('Words to say', 'Need a better mug?')
  await app.captureState('script-editing', 'Re-voice')
  await app.setOffline(true)
  await app.captureState('script-offline', /offline/i)
  await app.setOffline(false)
  await app.pressButtons('Remove line')
  await app.captureState('script-remove-line', 'Remove this line?')
  await app.pressButtons(/^Remove/, 'Add a line')
  await app.captureState('script-new-line', 'Words to say')
  await app.pressButtons('Cancel', 'Watch')
  await app.captureState('script-watch', 'Done')
})

scene('editor-shot', async ({ app }) => {
  await app.launch(...TO_EDITOR, 'Edit shot')
  await app.captureState('editor-shot', 'Split')
  await app.pressButtons('Speed')
  await app.captureState('editor-speed', 'Common speeds')
  await app.pressButtons('Done', 'Motion')
  await app.captureState('editor-motion', 'AI zoom')
  await app.pressButtons('Done', 'Text')
  await app.captureState('editor-text', 'Text on this shot')
  await app.pressButtons('Done', 'Sound')
  await app.captureState('editor-sound', 'Keep original sound')
  await app.pressButtons('Done', 'Delete', /^Shot 2,/, 'Delete')
  await app.captureState('editor-too-short', 'Fit length')
})

scene('editor-ad', async ({ app }) => {
  await app.launch(...TO_EDITOR)
  await app.captureState('editor', 'Edit shot')
  await app.pressButtons('Voice')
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
})
