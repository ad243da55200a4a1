import type { Page } from '@playwright/test'

/** The shortest duration of a toast. Layout, polling and axe use shorter timers. */
const MIN_LONG_DELAY_MS = 3000

declare global {
  interface Window {
    /** Defined while long timers are paused. */
    dueTimerCallbacks?: (() => void)[]
  }
}

/** Takes effect at the next launch. `page.clock` would also pause layout and axe. */
export async function installLongTimerControl(page: Page): Promise<void> {
  await page.addInitScript((minDelayMs) => {
    const setNativeTimeout = window.setTimeout
    function setPausableTimeout(
      callback: (...args: unknown[]) => void,
      delayMs = 0,
      ...args: unknown[]
    ): number {
      return setNativeTimeout(() => {
        if (delayMs >= minDelayMs && window.dueTimerCallbacks) {
          window.dueTimerCallbacks.push(() => callback(...args))
        } else {
          callback(...args)
        }
      }, delayMs)
    }
    Object.assign(window, { setTimeout: setPausableTimeout })
  }, MIN_LONG_DELAY_MS)
}

/** Keeps a visible toast on the screen until `resumeLongTimers`. */
export async function pauseLongTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.dueTimerCallbacks = []
  })
}

export async function resumeLongTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.dueTimerCallbacks?.forEach((callback) => callback())
    delete window.dueTimerCallbacks
  })
}
