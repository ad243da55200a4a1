import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync, statSync } from 'node:fs'
import { createServer } from 'node:http'
import { resolve } from 'node:path'
import type { Page } from '@playwright/test'
import { SAMPLE_DIRECTORY } from './support/environment'
import { test as baseTest, expect } from './support/fixtures'
import {
  getButton,
  getTextbox,
  openFootageStep,
  openOptionsStep,
  signIn,
} from './support/navigation'

// The one private address that the development server's link lookup may read.
const SHOP_URL = new URL('http://127.0.0.1:8099')
const IMAGE_URL = new URL('/mug.jpg', SHOP_URL).href
const SHOP_PAGE = `<!doctype html>
  <meta property="og:title" content="Teal Stoneware Mug">
  <meta property="og:image" content="${IMAGE_URL}">`

const test = baseTest.extend<{ productLink: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  productLink: async ({}, use) => {
    const image = readFileSync(resolve(SAMPLE_DIRECTORY, 'mug-wide.jpg'))
    const server = createServer((request, response) => {
      const isImage = request.url?.endsWith('.jpg')
      response.setHeader('Content-Type', isImage ? 'image/jpeg' : 'text/html')
      response.end(isImage ? image : SHOP_PAGE)
    })
    await once(
      server.listen(Number(SHOP_URL.port), SHOP_URL.hostname),
      'listening'
    )
    await use(new URL('/products/mug', SHOP_URL).href)
    server.close()
  },
})

async function importVideo(page: Page, fileName: string) {
  await getButton(page, 'Import').click()
  await getButton(page, 'I understand').click()
  await page.getByRole('checkbox', { name: fileName }).click()
  await getButton(page, 'Add 1 clip').click()
}

/** Writes a 2 s video of noise, which takes about 7 MB. */
function writeLargeVideo(path: string) {
  const input = 'color=size=216x384:duration=2,noise=alls=100:allf=t'
  const output = '-preset ultrafast -qp 10 -pix_fmt yuv420p'.split(' ')
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    input,
    ...output,
    path,
  ])
}

test('a looked-up product keeps its title and image after a relaunch', async ({
  page,
  seller,
  productLink,
}) => {
  await signIn(page, seller)
  await getButton(page, 'Create an ad').click()
  await getTextbox(page, 'Product link').fill(productLink)
  await getButton(page, 'Look up').click()
  await page.getByText('Saved', { exact: true }).waitFor()

  await page.reload()
  await getButton(page, /^Continue your draft/).click()

  await expect(getTextbox(page, 'Name')).toHaveValue('Teal Stoneware Mug')
  await expect(getButton(page, 'Change photo').locator('img')).toHaveAttribute(
    'src',
    IMAGE_URL
  )
  expect((await seller.callApi('GET', '/products')).results).toMatchObject([
    { name: 'Teal Stoneware Mug', image_url: IMAGE_URL },
  ])
})

test('Next is disabled until a clip is imported', async ({ page, seller }) => {
  await openFootageStep(page, seller)
  await expect(getButton(page, 'Next')).toBeDisabled()

  await importVideo(page, 'mug-wide.mp4')

  await expect(getButton(page, 'Next')).toBeEnabled()
})

test('an estimate of 12 on a balance of 10 reads "Get credits"', async ({
  page,
  seller,
}) => {
  // These two projects cost 32 and 18 of the 60 welcome credits.
  const projects = [
    await seller.createProject({ variant_count: 2, target_length_sec: 45 }),
    await seller.createProject({ variant_count: 1, target_length_sec: 60 }),
  ]
  await openOptionsStep(page, seller)

  await page.getByRole('radio', { name: '1', exact: true }).click()
  await page.getByRole('radio', { name: '15 s' }).click()

  await expect(page.getByText('1 ad × 12 credits')).toBeVisible()
  await expect(getButton(page, /^Get credits/)).toBeEnabled()
  expect(await seller.getBalance()).toBe(10)
  // Deleting them frees the worker for the next test.
  for (const { id } of projects) {
    await seller.callApi('DELETE', `/projects/${id}`)
  }
})

test('Create needs a connection and charges nothing offline', async ({
  page,
  context,
  seller,
}) => {
  await seller.createClip(await seller.createProduct())
  await openOptionsStep(page, seller)
  await expect(getButton(page, /^Create 3 ads/)).toBeEnabled()

  await context.setOffline(true)
  await getButton(page, 'Needs internet connection').click({ force: true })
  await context.setOffline(false)

  await expect(getButton(page, /^Create 3 ads/)).toBeEnabled()
  expect(await seller.getBalance()).toBe(60)
})

test('a double tap on Next does not press Create', async ({ page, seller }) => {
  await page.clock.install()
  await seller.createClip(await seller.createProduct())
  await openOptionsStep(page, seller)
  await getButton(page, 'Back').click()
  await getButton(page, 'Next').hover()
  await page.clock.pauseAt(Date.now() + 60_000)

  await getButton(page, 'Next').click()
  await getButton(page, /^Create 3 ads/).waitFor()
  await page.mouse.down({ clickCount: 2 })
  await page.mouse.up({ clickCount: 2 })
  await page.clock.resume()

  await getButton(page, /^Create 3 ads/).click({ trial: true })
  expect(await seller.getBalance()).toBe(60)
})

test('a throttled upload resumes at its offset after a reload', async ({
  page,
  panel,
  seller,
}, testInfo) => {
  const videoPath = testInfo.outputPath('noise.mp4')
  writeLargeVideo(videoPath)
  await panel.getByLabel('Photo library files').setInputFiles(videoPath)
  await panel.getByRole('switch', { name: 'Slow uploads' }).click()
  await openFootageStep(page, seller)
  await importVideo(page, 'noise.mp4')
  await page.getByText(/^Uploading [1-9]\d?%/).waitFor()

  await page.reload()
  const nextChunk = await page.waitForRequest(/offset_bytes=/)
  await getButton(page, /^Continue your draft/).click()

  expect(nextChunk.url()).toMatch(/offset_bytes=[1-9]/)
  await expect(page.getByText('2 s of 2 s')).toBeVisible({ timeout: 120_000 })
  expect((await seller.callApi('GET', '/clips')).results).toMatchObject([
    { size_bytes: statSync(videoPath).size },
  ])
})
