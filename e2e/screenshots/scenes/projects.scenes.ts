import {
  addProject,
  APPROVED_AD,
  FAILED_AD,
  LONG_PRODUCT_NAME,
  RENDERING_AD,
} from '../support/sampleData'
import { scene } from '../support/scene'

scene('home-empty', async ({ app }) => {
  await app.launch()
  await app.captureState('home-empty', 'Create your first ad')
  await app.setOffline(true)
  await app.captureState('home-offline', "You're offline")
})

scene('home-loading', async ({ api, app }) => {
  await api.blockRequests('/projects*')
  await app.launch()
  await app.captureState('home-loading', 'Projects')
})

scene('home-error', async ({ api, app }) => {
  await api.failRequests('/projects*')
  await app.launch()
  await app.captureState('home-error', 'Try again')
})

scene('project', async ({ api, app }) => {
  addProject(api.data, [{}, FAILED_AD], 'Gift Set')
  addProject(api.data, [{}], 'Espresso Cup')
  addProject(
    api.data,
    [
      { ...APPROVED_AD, exported_at: new Date().toISOString() },
      { is_render_outdated: true },
      { is_render_outdated: true, error_code: 'render_failed' },
    ],
    LONG_PRODUCT_NAME
  )
  addProject(api.data, [
    APPROVED_AD,
    {},
    FAILED_AD,
    RENDERING_AD,
    { state: 'queued', hook: '', thumbnail_url: null },
  ])
  await app.launch()
  await app.captureState('home', 'Espresso Cup')
  await app.pressButtons(/Extra Large/)
  await app.captureState('project-long-name', 'Make more like these')
  await app.pressButtons('Back', /Morning Mug 5 ads/)
  await app.captureState('project', 'Rendering')
  await app.pressButtons('Project options')
  await app.captureState('project-menu', 'Delete project')
  await app.pressButtons(/^Delete project/)
  await app.captureState('project-delete', 'Delete this project?')
  await app.pressButtons('Cancel')
  await app.setOffline(true)
  await app.captureState('project-offline', "You're offline")
})

scene('project-error', async ({ api, app }) => {
  addProject(api.data, [RENDERING_AD])
  await api.failRequests('/projects/*', 'not_found')
  await app.launch(/Morning Mug/)
  await app.captureState('project-error', 'This has been deleted')
})

scene('project-save', async ({ api, app }) => {
  const ads = addProject(api.data, [APPROVED_AD, APPROVED_AD, {}, {}, {}])
  const thirdExportPath = `/ads/${ads[2].id}/export`
  await app.launch(/Morning Mug/)
  await app.captureState('project-partly-approved', 'Review 3 scripts')
  await app.pressButtons(
    'Review 3 scripts',
    'Approve and next',
    'Approve and next',
    'Approve'
  )
  await app.captureState('project-approved', 'Save 5 ads to Photos')
  await api.failRequests(thirdExportPath)
  await app.pressButtons('Save 5 ads to Photos')
  await app.captureState('project-save-error', 'server_error')
  await api.blockRequests(thirdExportPath)
  await app.pressButtons('Save 3 remaining ads')
  await app.captureState('project-saving', '2 of 5 saved')
  await app.pressButtons('Cancel')
  await api.restoreRequests(thirdExportPath)
  await app.pressButtons('Save 5 ads to Photos')
  await app.captureState('project-saved', '5 of 5 saved')
})

// Only a project that Home has not listed opens without cached data.
scene('project-loading', async ({ api, app }) => {
  addProject(api.data, [RENDERING_AD])
  await api.blockRequests('/projects*')
  await api.blockRequests('/projects/*')
  await app.launch(/^Clips/, /^Whole mug/, /^Delete/, 'See the project')
  await app.captureState('project-loading', 'Loading')
})
