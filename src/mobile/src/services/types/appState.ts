import type { Unsubscribe } from './common'

/** A system dialog over the app (a permission prompt) counts as foreground. */
export interface AppStateService {
  isForeground: () => boolean
  /** Calls `listener` on changes only. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe
}
