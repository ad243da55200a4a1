import { createHash } from 'node:crypto'
import type { BrowserContextOptions, Locator, Page } from '@playwright/test'
import type { Ad } from '../src/mobile/src/api/generated/model'
import { PREVIEW_URL } from './support/environment'
import { test as baseTest, expect } from './support/fixtures'
import { getAdCard, getButton, openProject, signIn } from './support/navigation'
import { RENDER_TIMEOUT_MS, Seller } from './support/seller'

// The timeline's initial zoom, and the distance between tiles during a reorder.
const PIXELS_PER_SECOND = 54
const TILE_STEP = 54

type Workspace = {
  seller: Seller
  /** The ad as it was generated. */
  ad: Ad
  storageState: BrowserContextOptions['storageState']
}

// The tests share one generated ad, whose timeline is restored before each.
const test = baseTest.extend<object, { workspace: Workspace }>({
  workspace: [
    async ({ playwright, browser }, use) => {
      const request = await playwright.request.newContext()
      const seller = new Seller(request)
      const ad = await seller.createReadyAd()
      const page = await browser.newPage({
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
      })
      await signIn(page, seller)
      const storageState = await page.context().storageState()
      await page.close()
      await use({ seller, ad, storageState })
      await request.dispose()
    },
    { scope: 'worker', timeout: RENDER_TIMEOUT_MS },
  ],
  storageState: ({ workspace }, use) => use(workspace.storageState),
})

test.beforeEach(async ({ page, workspace: { seller, ad } }) => {
  const { timeline_version } = await seller.getAd(ad.id)
  await seller.callApi('PUT', `/ads/${ad.id}/timeline`, {
    ...ad,
    timeline_version,
  })
  await page.goto('/')
  await openProject(page)
  await getButton(getAdCard(page), 'Edit').click()
})

async function hoverCenter(locator: Locator) {
  await locator.hover()
  const box = (await locator.boundingBox())!
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

async function dragEndHandle(page: Page, distance: number) {
  await getButton(page, /^Shot 1,/).click()
  const { x, y } = await hoverCenter(
    page.getByRole('slider', { name: 'Trim end' })
  )
  await page.mouse.down()
  await page.mouse.move(x + distance, y, { steps: 6 })
}

async function longPressFirstShot(page: Page) {
  const position = await hoverCenter(getButton(page, /^Shot 1,/))
  await page.mouse.down()
  await page.getByText('Drag to reorder').waitFor()
  return position
}

async function dragSpeedToMaximum(page: Page) {
  await getButton(page, 'Edit shot').click()
  await getButton(page, 'Speed').click()
  const { x, y } = await hoverCenter(
    page.getByRole('slider', { name: 'Custom' })
  )
  await page.mouse.down()
  await page.mouse.move(x + 150, y, { steps: 6 })
}

async function hashFile(page: Page, url: string) {
  const response = await page.request.get(url, { failOnStatusCode: true })
  return createHash('sha256')
    .update(await response.body())
    .digest('hex')
}

test('editing a line plays a new take for one credit and leaves the clip unchanged', async ({
  page,
  workspace: { seller, ad },
}) => {
  const clipUrl = ad.clips.find(
    ({ id }) => id === ad.segments[0].clip_id
  )!.original_url
  const originalHash = await hashFile(page, clipUrl)

  await getButton(page, /^Edit line:/).click()
  await page.getByRole('textbox', { name: 'Words to say' }).fill('Need a mug?')
  await getButton(page, 'Re-voice, 1 credit').click()
  await page.waitForFunction(
    () =>
      document.querySelector<HTMLMediaElement>(
        '[data-testid="take-player"] video'
      )?.currentTime
  )

  const { voice_lines: lines } = await seller.getAd(ad.id)
  expect(lines[0].take?.words.map(({ text }) => text)).toEqual([
    'Need',
    'a',
    'mug?',
  ])
  expect(await seller.getBalance()).toBe(47)
  expect(await hashFile(page, clipUrl)).toBe(originalHash)
})

test('dragging a handle trims the shot', async ({
  page,
  workspace: { seller, ad },
}) => {
  await dragEndHandle(page, -PIXELS_PER_SECOND / 3)
  await page.mouse.up()

  await expect
    .poll(async () => (await seller.getAd(ad.id)).segments[0].out_ms)
    .toBe(ad.segments[0].out_ms - 333)
})

test('the minimum length is shown during a trim', async ({ page }) => {
  await dragEndHandle(page, -4 * PIXELS_PER_SECOND)

  await expect(page.getByText('A shot lasts at least 0.5 s')).toBeVisible()
})

test('a long press and a drag reorder the shots', async ({
  page,
  workspace: { seller, ad },
}) => {
  const { x, y } = await longPressFirstShot(page)

  await page.mouse.move(x + TILE_STEP, y, { steps: 6 })
  await page.mouse.up()

  await expect
    .poll(async () => (await seller.getAd(ad.id)).segments[1].id)
    .toBe(ad.segments[0].id)
})

test('a slider shows its effect during a drag', async ({ page }) => {
  await dragSpeedToMaximum(page)

  await expect(page.getByRole('radio', { name: '2×' })).toBeChecked()
})

test('one undo reverts a whole drag of a slider', async ({ page }) => {
  await dragSpeedToMaximum(page)
  await page.mouse.up()

  await getButton(page, 'Undo').click()

  await expect(page.getByRole('radio', { name: '1×' })).toBeChecked()
})

test('a tap just above a text block opens its tool', async ({ page }) => {
  await getButton(page, /^Text:/)
    .first()
    .click({ position: { x: 20, y: 2 } })

  await expect(page.getByRole('dialog', { name: 'Text' })).toBeVisible()
})

test('a pinch widens the shots', async ({ page }) => {
  const shot = getButton(page, /^Shot 1,/)
  const { y } = await hoverCenter(shot)
  const initialWidth = (await shot.boundingBox())!.width
  const session = await page.context().newCDPSession(page)

  for (const distance of [20, 30, 40, 60, 80, 100, 120]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - distance, y },
        { id: 1, x: 195 + distance, y },
      ],
    })
  }

  await expect
    .poll(async () => (await shot.boundingBox())!.width)
    .toBeGreaterThan(1.5 * initialWidth)
})

test('Discard makes the last video current again', async ({
  page,
  workspace: { seller, ad },
}) => {
  await getButton(page, 'Edit shot').click()
  await getButton(page, 'Delete').click()
  await page.waitForResponse(
    (response) => response.request().method() === 'PUT'
  )

  await getButton(page, 'Discard').click()
  await getButton(page, 'Discard edits').click()
  await getButton(page, 'Next').waitFor()

  expect(await seller.getAd(ad.id)).toMatchObject({
    segments: ad.segments,
    is_render_outdated: false,
  })
})

test('Render makes a new video of the edited timeline', async ({
  page,
  workspace: { seller, ad },
}) => {
  await getButton(page, 'Text').click()
  await page.getByRole('radio', { name: 'Pop' }).click()

  await getButton(page, 'Render · Free').click()
  await getButton(page, 'Next').waitFor({ timeout: RENDER_TIMEOUT_MS })

  const renderedAd = await seller.getAd(ad.id)
  expect(renderedAd.segments[0].overlay_style).toBe('pop')
  expect(renderedAd).toMatchObject({
    render_version: 2,
    is_render_outdated: false,
  })
})
