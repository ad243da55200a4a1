import { expect, test } from '@playwright/test'
import { installLongTimerControl } from './longTimers'
import { SceneApi } from './SceneApi'
import { type Inspector, SceneApp } from './SceneApp'
import { screenshotInspector } from './screenshotInspector'

export type SceneOptions = { inspector: Inspector }

// Every scene opens a browser window, for which Chromium would start the
// address bar's pages and a spare renderer. This list replaces Playwright's, so
// it also names the features that use the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'SpareRendererForSitePerProcess',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
]

export const scene = test.extend<
  SceneOptions & { api: SceneApi; app: SceneApp }
>({
  inspector: [screenshotInspector, { option: true }],

  launchOptions: ({ launchOptions }, use) =>
    use({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ],
    }),

  // No state is captured in the middle of an animation.
  contextOptions: { reducedMotion: 'reduce' },

  permissions: ['microphone'],

  api: async ({ page }, use) => {
    const api = new SceneApi(page)
    await api.installRoutes()
    await use(api)
  },

  app: async ({ page, api, inspector }, use) => {
    await installLongTimerControl(page)
    await use(new SceneApp(page, api.session, inspector))
    expect(await page.pageErrors()).toEqual([])
  },
})
