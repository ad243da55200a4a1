import { defineConfig } from '@playwright/test'
import { browserOptions, previewServer } from '../support/playwrightOptions'

export default defineConfig({
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 300_000,
  use: browserOptions,
  webServer: previewServer,
})
