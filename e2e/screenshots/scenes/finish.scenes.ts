import {
  addProject,
  APPROVED_AD,
  FAILED_AD,
  RENDERING_AD,
} from '../support/sampleData'
import { scene } from '../support/scene'

const TO_FINISH = [/Morning Mug/, 'Watch']

scene('finish', async ({ api, app }) => {
  addProject(api.data, [APPROVED_AD])
  await app.launch(...TO_FINISH)
  await app.enterText('Caption', 'Glazed by hand, and only $24. #morningmug')
  await app.captureState('finish', 'Ready to post')
  await app.pressButtons('Save to Photos')
  await app.captureState('finish-saved', 'Saved to Photos')
  await api.blockRequests('/ads/*/export')
  await app.pressButtons('Share')
  await app.captureState('finish-downloading', 'Downloading')
})

scene('finish-locked', async ({ api, app }) => {
  addProject(api.data)
  await app.launch(...TO_FINISH)
  await app.captureState('finish-locked', 'Approve the script')
})

scene('finish-outdated', async ({ api, app }) => {
  const [ad] = addProject(api.data, [
    { ...APPROVED_AD, is_render_outdated: true },
  ])
  Object.assign(ad.checks!, { hook_end_ms: 4200, has_end_card: false })
  await app.launch(...TO_FINISH)
  await app.captureState('finish-outdated', "Your edits aren't")
  await app.pressButtons(/^Render/)
  await app.captureState('finish-rendering', /^\d+%$/)
})

scene('finish-caption', async ({ api, app }) => {
  addProject(api.data, [APPROVED_AD])
  await api.failRequests('/ads/*/caption')
  await app.launch(...TO_FINISH, /^AI caption/)
  await app.captureState('finish-caption-error', 'server_error')
  await api.restoreRequests('/ads/*/caption')
  await app.pressButtons(/^AI caption/)
  await app.captureState('finish-caption-loading', 'Loading')
})

scene('finish-playback-error', async ({ api, app, page }) => {
  addProject(api.data, [APPROVED_AD])
  await page.route('**/media/**/*.mp4', (route) => route.abort())
  await app.launch(...TO_FINISH)
  await app.captureState('finish-playback-error', "The video didn't load")
})

scene('finish-denied', async ({ api, app }) => {
  addProject(api.data, [APPROVED_AD])
  app.denyPermissions('photoLibrary')
  await app.launch(...TO_FINISH)
  await app.captureState('finish-denied', 'Open settings')
  await app.setOffline(true)
  await app.captureState('finish-offline', 'Needs internet connection')
})

scene('finish-unavailable', async ({ api, app }) => {
  const [ad] = addProject(api.data)
  await app.launch(/Morning Mug/)
  await api.blockRequests('/ads/*')
  await app.pressButtons('Watch')
  await app.captureState('finish-loading', 'Loading')
  await app.pressButtons('Back')
  await api.failRequests('/ads/*')
  await app.pressButtons('Watch')
  await app.captureState('finish-error', 'Try again')
  await api.restoreRequests('/ads/*')
  Object.assign(ad, RENDERING_AD, { video_url: null })
  await app.pressButtons('Try again')
  await app.captureState('finish-running', 'Still in the making')
  Object.assign(ad, FAILED_AD)
  await app.captureState('finish-failed', 'This ad failed')
})
