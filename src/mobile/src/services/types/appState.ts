import type { Unsubscribe } from './common'

/** A permission prompt counts as foreground on iOS and as background on Android. */
export interface AppStateService {
  isForeground: () => boolean
  /** Calls `listener` on changes only. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe
}
