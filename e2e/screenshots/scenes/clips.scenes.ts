import {
  addFilmedProduct,
  addProject,
  LONG_PRODUCT_NAME,
  RENDERING_AD,
} from '../support/sampleData'
import { scene } from '../support/scene'

scene('clips', async ({ api, app }) => {
  const [ad] = addProject(api.data, [RENDERING_AD])
  ad.clips[0].label = 'Opening shot'
  addFilmedProduct(api.data, LONG_PRODUCT_NAME)
  await app.launch(/^Clips/)
  await app.captureState('clips', 'Opening shot')
  await app.pressButtons('Search products')
  await app.captureState('clips-search', '3 clips')
  await app.pressButtons('Cancel', /^Opening shot/)
  await app.captureState('clips-clip', 'Clip name')
  await app.pressButtons(/^Delete/)
  await app.captureState('clips-in-use', 'This clip is in use')
  await app.pressButtons('Close', 'Select')
  await app.pressControl('checkbox', /^Gift box/)
  await app.captureState('clips-selection', 'Delete clip')
  await app.pressButtons('Delete clip')
  await app.captureState('clips-delete', 'Delete this clip?')
  await app.pressButtons('Cancel')
  await app.setOffline(true)
  await app.captureState('clips-offline', "You're offline")
})

scene('clips-unavailable', async ({ api, app }) => {
  await api.blockRequests('/clips*')
  await app.launch(/^Clips/)
  await app.captureState('clips-loading', 'Loading')
  await api.failRequests('/clips*')
  await app.launch(/^Clips/)
  await app.captureState('clips-error', 'Try again')
  await api.restoreRequests('/clips*')
  await app.pressButtons('Try again')
  await app.captureState('clips-empty', 'No clips yet')
})
