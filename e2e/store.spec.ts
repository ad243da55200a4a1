import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { getButton, openOptionsStep, signIn } from './support/navigation'
import { RENDER_TIMEOUT_MS } from './support/seller'

const PACK_LABEL = 'Buy 100 credits for $4.99'

function getStoreBalance(page: Page, balance: number) {
  return page.getByRole('heading', { name: `Balance: ${balance} credits` })
}

test('after buying a pack, five ads of 30 s cost 70 and have differing hooks', async ({
  page,
  seller,
}) => {
  const product = await seller.createProduct()
  for (const name of ['wide', 'orbit', 'close-up']) {
    await seller.createClip(product, `mug-${name}.mp4`)
  }
  await openOptionsStep(page, seller)
  await page.getByRole('radio', { name: '5', exact: true }).click()
  await page.getByRole('radio', { name: '30 s' }).click()

  await getButton(page, /^Get credits/).click()
  await getButton(page, PACK_LABEL).click()
  await getButton(page, 'Create 5 ads, 70 credits').click()

  const hooks = page
    .getByRole('group', { name: /^Ad \d$/ })
    .getByRole('heading')
  await expect(hooks).toHaveCount(5, { timeout: RENDER_TIMEOUT_MS })
  const [project] = (await seller.callApi('GET', '/projects')).results
  expect(new Set(await hooks.allTextContents()).size).toBe(5)
  expect(project.clips).toHaveLength(3)
  expect(await seller.getBalance()).toBe(90)
  // Deleting it frees the worker for the next test.
  await seller.callApi('DELETE', `/projects/${project.id}`)
})

test('a store refund takes the balance down to 0 at most', async ({
  page,
  panel,
  seller,
}) => {
  await signIn(page, seller)
  await getButton(page, 'Balance: 60 credits').click()
  await getButton(page, PACK_LABEL).click()
  await getStoreBalance(page, 160).waitFor()
  await seller.grantCredits(-130)

  await getButton(panel, 'Refund last').click()

  await expect(getStoreBalance(page, 0)).toBeVisible()
  await expect(page.getByText('Purchase refunded by the store')).toBeVisible()
  await expect(page.getByText('−30')).toBeVisible()
})
