import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { runManagementCommand } from './server'

const GENERATED_PATHS = [
  'src/backend/openapi.yaml',
  'src/mobile/dev/api/config.json',
  'src/mobile/src/api/generated/endpoints.ts',
  'src/mobile/src/api/generated/model.ts',
  'src/mobile/src/features/settings/licenses.json',
]

runManagementCommand('makemigrations', '--check')

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path))
execFileSync('npm', ['run', '--silent', 'generate'], { stdio: 'inherit' })
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => !readFileSync(path).equals(previousContents[index])
)

if (outdatedPaths.length > 0) {
  console.error(
    `These files were outdated and have been regenerated: ${outdatedPaths.join(', ')}`
  )
  process.exit(1)
}
