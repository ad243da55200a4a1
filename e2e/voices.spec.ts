import { execFileSync } from 'node:child_process'
import type { Page } from '@playwright/test'
import type { Config } from '../src/mobile/src/api/generated/model'
import { expect, test } from './support/fixtures'
import {
  getAdCard,
  getButton,
  openOptionsStep,
  signIn,
} from './support/navigation'

const ENROLMENT_TIMEOUT_MS = 90_000

/** Has Flite say `text` into the preview's microphone, and sends the recording. */
async function recordText(
  page: Page,
  panel: Page,
  text: string,
  stopTimePattern: RegExp
) {
  const fileName = `speech-${text.length}.wav`
  const path = test.info().outputPath(fileName)
  execFileSync('flite', ['-voice', 'awb', '-t', text, '-o', path])
  await panel.getByLabel('Microphone input').setInputFiles(path)
  await panel.getByText(fileName).waitFor()

  await getButton(page, 'Start recording').click()
  await expect(page.getByRole('timer')).toHaveText(stopTimePattern)
  await getButton(page, 'Stop recording').click()
  await getButton(page, 'Use this recording').click()
}

async function giveConsent(page: Page, panel: Page, text: string) {
  await getButton(page, 'Create my voice').click()
  await page.getByRole('checkbox').click()
  await recordText(page, panel, text, /0:0[2-9]/)
}

test('recording is blocked until consent is ticked', async ({
  page,
  seller,
}) => {
  await signIn(page, seller)
  await getButton(page, /^Voices/).click()
  await getButton(page, 'Create my voice').click()
  await expect(getButton(page, 'Start recording')).toBeDisabled()
  await expect(page.getByText('Tick the box before you record.')).toBeVisible()

  await page.getByRole('checkbox').click()

  await expect(getButton(page, 'Start recording')).toBeEnabled()
})

test('a studio voice plays its preview', async ({ page, seller }) => {
  await signIn(page, seller)
  await getButton(page, /^Voices/).click()

  await getButton(page, 'Play Clara').click()

  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((player: HTMLVideoElement) => player.currentTime)
    )
    .toBeGreaterThan(0)
})

test('other words than the consent phrase get advice', async ({
  page,
  panel,
  seller,
}) => {
  await signIn(page, seller)
  await getButton(page, /^Voices/).click()

  await giveConsent(
    page,
    panel,
    'What a lovely day it is for a long walk by the river.'
  )

  await expect(
    page.getByText("We didn't hear the permission sentence.")
  ).toBeVisible({
    timeout: ENROLMENT_TIMEOUT_MS,
  })
})

test('a clone made with consent voices an ad for 2 more credits', async ({
  page,
  panel,
  seller,
}) => {
  const config: Config = await seller.callApi('GET', '/config')
  await seller.createClip(await seller.createProduct())
  await openOptionsStep(page, seller)
  await getButton(page, 'Change voice').click()

  await giveConsent(page, panel, config.consent_phrase)
  await page
    .getByText('Consent recorded.')
    .waitFor({ timeout: ENROLMENT_TIMEOUT_MS })
  await recordText(page, panel, config.enrolment_passage, /0:[3-5]\d/)
  await getButton(page, 'Done').click({ timeout: ENROLMENT_TIMEOUT_MS })
  await getButton(page, 'Change voice').click()
  await page.getByRole('radio', { name: 'My voice' }).click()
  await page.getByRole('radio', { name: '1', exact: true }).click()
  await getButton(page, 'Create 1 ad, 14 credits').click()
  await getAdCard(page).waitFor()

  const { results: projects } = await seller.callApi('GET', '/projects')
  const ad = await seller.waitForAdState(projects[0].ads[0].id, 'ready')
  expect(ad.voice).toMatchObject({ kind: 'clone', name: 'My voice' })
  expect(await seller.getBalance()).toBe(46)
})
