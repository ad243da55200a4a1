import { resolve } from 'node:path'
import type { Page } from '@playwright/test'
import { SAMPLE_DIRECTORY } from './support/environment'
import { expect, test } from './support/fixtures'
import { getButton, openFootageStep } from './support/navigation'
import type { Seller } from './support/seller'

async function recordPastMinimumLength(page: Page): Promise<void> {
  await getButton(page, 'Record').click()
  await getButton(page, 'Start recording').click()
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/)
}

async function listClips(seller: Seller) {
  const { results } = await seller.callApi('GET', '/clips')
  return results
}

test.beforeEach(async ({ page, panel, seller }) => {
  await panel
    .getByLabel('Camera input')
    .setInputFiles(resolve(SAMPLE_DIRECTORY, 'mug-orbit.mp4'))
  await panel.getByText('mug-orbit.mp4').waitFor()
  await openFootageStep(page, seller)
})

test('a kept recording reaches the server with its shot label', async ({
  page,
  seller,
}) => {
  await recordPastMinimumLength(page)
  await getButton(page, 'Stop recording').click()

  await getButton(page, 'Keep').click()

  await expect
    .poll(() => listClips(seller))
    .toMatchObject([{ source: 'recorded', label: 'Whole product' }])
})

test('leaving the app during a recording keeps what was filmed', async ({
  page,
  panel,
  seller,
}) => {
  await recordPastMinimumLength(page)

  await getButton(panel, 'Leave app').click()
  await getButton(page, 'Open Hookline').click()

  await expect(getButton(page, 'Done, 1 clip kept')).toBeVisible()
  await expect.poll(() => listClips(seller)).toHaveLength(1)
})

test('a denied camera hides Record until it is allowed in the settings', async ({
  page,
  panel,
}) => {
  await getButton(panel, 'Leave app').click()
  await page.getByRole('switch', { name: 'Camera' }).uncheck()
  await getButton(page, 'Open Hookline').click()
  await expect(getButton(page, 'Open settings')).toBeVisible()
  await expect(getButton(page, 'Record')).toBeHidden()

  await getButton(page, 'Open settings').click()
  await page.getByRole('switch', { name: 'Camera' }).check()
  await getButton(page, 'Open Hookline').click()

  await expect(getButton(page, 'Record')).toBeVisible()
})
