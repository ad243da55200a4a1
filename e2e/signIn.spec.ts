import { expect, test } from './support/fixtures'
import { getButton, signIn } from './support/navigation'

test('a new account starts with 60 credits from one welcome entry', async ({
  page,
  seller,
}) => {
  await signIn(page, seller)

  const ledger = await seller.callApi('GET', '/credits/ledger')
  await expect(getButton(page, 'Balance: 60 credits')).toBeVisible()
  expect(ledger.results).toMatchObject([{ reason: 'welcome', delta: 60 }])
})
