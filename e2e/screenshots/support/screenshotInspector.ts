import { join } from 'node:path'
import type { CDPSession, Page } from '@playwright/test'
import { ROOT_DIRECTORY } from '../../support/environment'
import { addFontScaleStyle } from './fontScale'
import type { Inspector } from './SceneApp'

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots')
const LAYOUT_DELAY_MS = 250
const LARGE_FONT_SCALE = 1.3

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } }

// The last phone has the configured viewport, in which the scene continues.
const PHONES = [
  SMALL_PHONE,
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
]

async function emulatePhone(
  page: Page,
  session: CDPSession,
  { width, height, insets }: typeof SMALL_PHONE
): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.setViewportSize({ width, height })
}

async function writeScreenshot(
  page: Page,
  directoryName: string,
  stateName: string
): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS)
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, directoryName, `${stateName}.png`),
  })
}

/**
 * Writes `<stateName>.png` to `screenshots/<width>x<height>-<theme>/` for each
 * phone and theme, and to `screenshots/320x568-large-text/`.
 */
export const screenshotInspector: Inspector = {
  async inspectState(page, stateName) {
    const session = await page.context().newCDPSession(page)

    await emulatePhone(page, session, SMALL_PHONE)
    const style = await addFontScaleStyle(page, LARGE_FONT_SCALE)
    await writeScreenshot(page, '320x568-large-text', stateName)
    await style.evaluate((element: Element) => element.remove())

    for (const phone of PHONES) {
      await emulatePhone(page, session, phone)
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme })
        const directoryName = `${phone.width}x${phone.height}-${colorScheme}`
        await writeScreenshot(page, directoryName, stateName)
      }
    }
  },
}
