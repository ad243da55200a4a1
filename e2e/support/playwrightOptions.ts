import type { PlaywrightTestConfig } from '@playwright/test'
import which from 'which'
import {
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
  SERVER_URL,
} from './environment'

export const browserOptions: PlaywrightTestConfig['use'] = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  actionTimeout: 30_000,
  screenshot: 'only-on-failure',
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
    ],
  },
}

const serverOptions = {
  cwd: ROOT_DIRECTORY,
  timeout: 300_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
} as const

export const apiServer = {
  ...serverOptions,
  command: 'npm run dev:server',
  env: SERVER_ENVIRONMENT,
  url: `${SERVER_URL}/health/ready`,
}

export const previewServer = {
  ...serverOptions,
  command: `cd src/mobile && npm run preview:build && npm run preview:serve -- --port ${new URL(PREVIEW_URL).port}`,
  env: { HOOKLINE_SERVER_URL: SERVER_URL },
  url: PREVIEW_URL,
}
