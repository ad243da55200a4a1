import { resolve } from 'node:path'

// The tests use their own ports, database and files, so `npm run dev` can run beside them.
export const SERVER_URL = process.env.E2E_SERVER_URL ?? 'http://127.0.0.1:8100'
export const PREVIEW_URL =
  process.env.E2E_PREVIEW_URL ?? 'http://127.0.0.1:5273'

export const ROOT_DIRECTORY = resolve(__dirname, '../..')
export const SAMPLE_DIRECTORY = resolve(
  ROOT_DIRECTORY,
  'src/mobile/dev/samples'
)

const DATA_DIRECTORY = resolve(ROOT_DIRECTORY, 'src/backend/.data/e2e')
export const MEDIA_DIRECTORY =
  process.env.E2E_MEDIA_DIRECTORY ?? resolve(DATA_DIRECTORY, 'media')

function replacePath(address: string, path: string): string {
  const url = new URL(address)
  url.pathname = path
  return url.href
}

export const SERVER_ENVIRONMENT = {
  API_ADDRESS: new URL(SERVER_URL).host,
  DATABASE_URL: replacePath(
    process.env.DATABASE_URL ?? 'postgresql:///hookline',
    '/hookline_e2e'
  ),
  REDIS_URL: replacePath(
    process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
    '/1'
  ),
  MEDIA_DIRECTORY,
  SCRATCH_DIRECTORY: resolve(DATA_DIRECTORY, 'scratch'),
}
