import { test as baseTest, type Page } from '@playwright/test'
import { Seller } from './seller'

export { expect } from '@playwright/test'

export const test = baseTest.extend<{ seller: Seller; panel: Page }>({
  seller: ({ request }, use) => use(new Seller(request)),

  /** The preview's panel, which controls the simulated phone of `page`. */
  panel: async ({ context }, use) => {
    const panel = await context.newPage()
    await panel.goto('/panel.html')
    await use(panel)
  },
})
