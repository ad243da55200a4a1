import { expect, type Page } from '@playwright/test'
import type AxeCore from 'axe-core'
import type { Inspector } from './SceneApp'

declare const axe: typeof AxeCore

const AXE_SCRIPT_PATH = require.resolve('axe-core/axe.min.js')

/** Loads axe once for each launch, since that costs more than an analysis. */
async function loadAxe(page: Page): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: AXE_SCRIPT_PATH })
  }
}

/** Runs the rules in `ruleIds`, or all of axe's default rules. */
function listSeriousViolations(
  page: Page,
  ruleIds?: string[]
): Promise<string[]> {
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({
      runOnly,
      resultTypes: ['violations'],
    })
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
      )
  }, ruleIds)
}

/** Fails the scene on a serious or critical axe violation in either theme. */
export const accessibilityInspector: Inspector = {
  async inspectState(page, stateName) {
    await loadAxe(page)
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme })
      // The themes differ only in colour.
      const ruleIds = colorScheme === 'dark' ? ['color-contrast'] : undefined
      expect
        .soft(
          await listSeriousViolations(page, ruleIds),
          `${stateName}, ${colorScheme}`
        )
        .toEqual([])
    }
  },
}
