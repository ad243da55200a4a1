import type { Locator, Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { getAdCard, getButton, signIn } from './support/navigation'
import { RENDER_TIMEOUT_MS, type Seller } from './support/seller'

function getNotification(page: Page): Locator {
  return page
    .getByRole('list', { name: 'Received notifications' })
    .getByRole('button')
}

/** Signs in and waits until the server has the push token. */
async function signInWithPushToken(page: Page, seller: Seller) {
  const registration = page.waitForResponse(
    (response) =>
      response.request().method() === 'PATCH' &&
      response.url().endsWith('/account')
  )
  await signIn(page, seller)
  await registration
}

test.beforeEach(async ({ page, panel, seller }) => {
  const permission = panel.getByRole('switch', { name: 'Notifications' })
  await permission.uncheck()
  await permission.check()
  await signInWithPushToken(page, seller)
})

test('a push reaches the closed app, and its tap opens Finish for that ad', async ({
  page,
  panel,
  seller,
}) => {
  const project = await seller.createProject()
  await getButton(panel, 'Close app').click()
  const ad = await seller.waitForAdState(project.ads[0].id, 'ready')
  await seller.callApi('PATCH', `/ads/${ad.id}`, { caption: 'The notified ad' })

  await getNotification(page).click()

  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue(
    'The notified ad'
  )
  await getButton(page, 'Back').click()
  await expect(getAdCard(page)).toBeVisible()
})

test('the push for a failed ad opens its project', async ({
  page,
  panel,
  seller,
}) => {
  await seller.failNextAds(1)
  await seller.createProject()

  await getNotification(panel).click({ timeout: RENDER_TIMEOUT_MS })

  await expect(getButton(getAdCard(page), /^Retry/)).toBeVisible()
})
