import type { Unsubscribe } from './common'

export interface NetworkService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}
