import type { Unsubscribe } from './common'

export interface ScreenLockService {
  /** Keeps the screen on until every returned function has been called. */
  preventLock: () => Unsubscribe
}
