import { join } from 'node:path'
import { ROOT_DIRECTORY } from '../../support/environment'
import type { Inspector } from './SceneApp'

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots')
const LAYOUT_DELAY_MS = 250

// The last phone has the configured viewport, in which the scene continues.
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
]

/** Writes `screenshots/<width>x<height>-<theme>/<stateName>.png`. */
export const screenshotInspector: Inspector = {
  async inspectState(page, stateName) {
    const session = await page.context().newCDPSession(page)
    for (const { width, height, insets } of PHONES) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
      await page.setViewportSize({ width, height })
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme })
        await page.waitForTimeout(LAYOUT_DELAY_MS)
        const directoryName = `${width}x${height}-${colorScheme}`
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, directoryName, `${stateName}.png`),
        })
      }
    }
  },
}
