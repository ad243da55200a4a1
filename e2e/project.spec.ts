import { expect, test } from './support/fixtures'
import { getAdCard, getButton, openProject, signIn } from './support/navigation'
import { RENDER_TIMEOUT_MS } from './support/seller'

test.beforeEach(async ({ page, seller }) => {
  await signIn(page, seller)
  await seller.failNextAds(1)
  const project = await seller.createProject()
  await seller.waitForAdState(project.ads[0].id, 'failed')
  await page.reload()
  await openProject(page)
})

test('a failed ad offers Retry and is refunded', async ({ page, seller }) => {
  const card = getAdCard(page)

  await expect(card).toContainText('Failed. 12 credits refunded.')
  await expect(getButton(card, 'Retry, 12 credits')).toBeEnabled()
  expect(await seller.getBalance()).toBe(60)
})

test('Retry makes the ad for its price', async ({ page, seller }) => {
  await getButton(page, 'Retry, 12 credits').click()

  await expect(getButton(page, 'Review script')).toBeVisible({
    timeout: RENDER_TIMEOUT_MS,
  })
  expect(await seller.getBalance()).toBe(48)
})
