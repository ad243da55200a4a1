import { AxeBuilder } from '@axe-core/playwright'
import { expect } from '@playwright/test'
import type { Inspector } from './SceneApp'

async function listSeriousViolations(builder: AxeBuilder): Promise<string[]> {
  // The app has no frames, and this mode opens no second page for each analysis.
  const { violations } = await builder
    .setLegacyMode()

    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)
    )
}

/** Fails the scene on a serious or critical axe violation in either theme. */
export const accessibilityInspector: Inspector = {
  async inspectState(page, stateName) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme })
      const builder = new AxeBuilder({ page }).options({
        resultTypes: ['violations'],
        // The themes differ only in colour.
        runOnly: colorScheme === 'dark' ? ['color-contrast'] : undefined,
      })
      expect
        .soft(
          await listSeriousViolations(builder),
          `${stateName}, ${colorScheme}`
        )
        .toEqual([])
    }
  },
}
