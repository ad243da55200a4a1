import { AppState } from 'react-native'
import type { AppStateService } from '../types'

// iOS reports `inactive` under a system dialog, while the app is still visible.
function isForegroundState(state: string | null | undefined): boolean {
  return state !== 'background'
}

export const appState: AppStateService = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let wasForeground = appState.isForeground()
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state)
      if (isForeground !== wasForeground) {
        wasForeground = isForeground
        listener(isForeground)
      }
    })
    return () => subscription.remove()
  },
}
