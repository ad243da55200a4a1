import type { Locator, Page } from '@playwright/test'
import { SAMPLE_PRODUCT, type Seller } from './seller'

export function getButton(
  scope: Page | Locator,
  name: string | RegExp
): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true })
}

export function getAdCard(page: Page, adNumber = 1): Locator {
  return page.getByRole('group', { name: `Ad ${adNumber}` })
}

/** Signs in through the app's own screens and waits for Home. */
export async function signIn(page: Page, seller: Seller): Promise<void> {
  await page.goto('/')
  await getTextbox(page, 'Email address').fill(seller.email)
  await getButton(page, 'Email me a code').click()
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' })
  await codeInput.waitFor()
  await codeInput.fill(await seller.getSignInCode())
  await getButton(page, 'Create an ad').waitFor()
}

export async function openProject(
  page: Page,
  productName = SAMPLE_PRODUCT.name
): Promise<void> {
  await getButton(page, new RegExp(`${productName} \\d ads? ·`)).click()
}

/** Signs in and opens step 2 for a new product. */
export async function openFootageStep(
  page: Page,
  seller: Seller
): Promise<void> {
  await signIn(page, seller)
  await getButton(page, 'Create an ad').click()
  await getTextbox(page, 'Name').fill('Linen Apron')
  await getButton(page, 'Next').click()
}

/** Signs in and opens step 3 with the saved sample product and its clips. */
export async function openOptionsStep(
  page: Page,
  seller: Seller
): Promise<void> {
  await signIn(page, seller)
  await getButton(page, 'Create an ad').click()
  await getButton(page, new RegExp(`^${SAMPLE_PRODUCT.name}`))
    .first()
    .click()
  await getButton(page, 'Next').click()
  await getButton(page, /^Use th/).click()
  await getButton(page, 'Next').click()
}
