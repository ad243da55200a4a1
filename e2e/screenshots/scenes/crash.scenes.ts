import { addProject } from '../support/sampleData'
import { scene } from '../support/scene'

scene('crash', async ({ api, app }) => {
  addProject(api.data, [{}])
  api.data.projects[0].created_at = 'invalid'
  await app.launch()
  await app.captureState('crash', 'Something went wrong')
})
