import { defineConfig } from '@playwright/test'
import which from 'which'
import {
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
  SERVER_URL,
} from './support/environment'

const serverOptions = {
  cwd: ROOT_DIRECTORY,
  timeout: 300_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
} as const

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  // A step may wait for a real ingest or render.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: [
    {
      ...serverOptions,
      command: 'npm run dev:server',
      env: SERVER_ENVIRONMENT,
      url: `${SERVER_URL}/health/ready`,
    },
    {
      ...serverOptions,
      command: `cd src/mobile && npm run preview:build && npm run preview:serve -- --port ${new URL(PREVIEW_URL).port}`,
      env: { HOOKLINE_SERVER_URL: SERVER_URL },
      url: PREVIEW_URL,
    },
  ],
})
