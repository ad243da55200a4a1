import { defineConfig } from '@playwright/test'
import { accessibilityInspector } from './screenshots/support/accessibilityInspector'
import type { SceneOptions } from './screenshots/support/scene'
import {
  apiServer,
  browserOptions,
  previewServer,
} from './support/playwrightOptions'

export default defineConfig<SceneOptions>({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  // A step may wait for a real ingest or render.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: browserOptions,
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', workers: 1 },
    {
      name: 'accessibility',
      testMatch: '*.scenes.ts',
      use: { inspector: accessibilityInspector },
    },
  ],
  webServer: [apiServer, previewServer],
})
