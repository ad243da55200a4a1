import { expect, test } from './support/fixtures'
import { getButton, signIn } from './support/navigation'

test.beforeEach(async ({ page, seller }) => {
  // Opens the API session, which is separate from the app's.
  await seller.createProduct()
  await signIn(page, seller)
  await getButton(page, 'Settings').click()
  await getButton(page, 'Delete account').click()
  await getButton(page, 'Delete my account').click()
  await getButton(page, 'Email me a code').waitFor()
})

test("deletion ends the account's other sessions", async ({ seller }) => {
  await expect(seller.getBalance()).rejects.toThrow('returned status 401')
})

test('a sign-up after deletion starts at 0 credits', async ({
  page,
  seller,
}) => {
  await signIn(page, seller)

  await expect(getButton(page, 'Balance: 0 credits')).toBeVisible()
})
