import type { Page } from '@playwright/test'
import type { SceneApp } from './SceneApp'

/** The buttons from Home to step 2, for the product of `addFilmedProduct`. */
export const TO_FOOTAGE = ['Create an ad', /Morning Mug/, 'Next']
export const TO_OPTIONS = [...TO_FOOTAGE, /^Use these/, 'Next']

/** Makes the account's first import, from step 2. */
export async function importVideos(
  app: SceneApp,
  ...fileNames: string[]
): Promise<void> {
  await app.pressButtons('Import', 'I understand')
  for (const fileName of fileNames) {
    await app.pressControl('checkbox', fileName)
  }
  await app.pressButtons(/^Add \d+ clips?$/)
}

/** Opens the preview's panel, which controls the simulated phone of `page`. */
export async function openPanel(page: Page): Promise<Page> {
  const panel = await page.context().newPage()
  await panel.goto('/panel.html')
  return panel
}
