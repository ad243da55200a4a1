import { spawnSync } from 'node:child_process'
import { resolve } from 'node:path'
import type { ConcurrentlyCommandInput } from 'concurrently'
import which from 'which'

const BACKEND_DIRECTORY = resolve(import.meta.dirname, '../src/backend')
const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
}
const REQUIRED_PROGRAMS = { poetry: 'Poetry', ffmpeg: 'FFmpeg', flite: 'Flite' }
const CELERY = 'celery --app hookline.celery --quiet'

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

function checkPrerequisites(): void {
  for (const [program, name] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      exitWithMessage(`${name} is missing: \`${program}\` is not on PATH.`)
    }
  }
  const { status } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import django, celery'],
    { cwd: BACKEND_DIRECTORY }
  )
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C src/backend install`."
    )
  }
}

/** Runs `manage.py` on the development settings and exits if it fails. */
export function runManagementCommand(...commandArguments: string[]): void {
  const { status } = spawnSync(
    'poetry',
    ['run', 'python', 'manage.py', ...commandArguments],
    {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...SERVER_ENVIRONMENT },
      stdio: 'inherit',
    }
  )
  if (status !== 0) {
    process.exit(1)
  }
}

export function prepareServer(): void {
  checkPrerequisites()
  runManagementCommand('create_database')
  runManagementCommand('migrate', '--verbosity', '0')
}

function buildWorkerCommand(name: string, options: string): string {
  return `${CELERY} worker --hostname ${name}@%h --without-mingle --without-gossip ${options}`
}

/** Returns the API, one worker per kind of work, and the scheduler. */
export function getServerCommands(): ConcurrentlyCommandInput[] {
  const commandsByName = {
    api: `python manage.py runserver ${process.env.API_ADDRESS ?? '127.0.0.1:8000'}`,
    interactive: buildWorkerCommand(
      'interactive',
      '--queues interactive --pool threads --concurrency 2'
    ),
    default: buildWorkerCommand(
      'default',
      '--queues default,ingest --pool threads --concurrency 2'
    ),
    render: buildWorkerCommand('render', '--queues render --pool solo'),
    background: `nice ${buildWorkerCommand('background', '--queues background --pool solo')}`,
    scheduler: `${CELERY} beat`,
  }
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    cwd: BACKEND_DIRECTORY,
    env: SERVER_ENVIRONMENT,
  }))
}
