import { createStore } from 'zustand'
import type { AppStateService } from '@/services/types'
import { usePhoneSettings } from '../previewStore'

function isForeground(): boolean {
  return (
    usePhoneSettings.getState().isForeground &&
    document.visibilityState === 'visible'
  )
}

/** The app is in the background after the panel's "Leave app", and while the tab is hidden. */
export function createBrowserAppState(): AppStateService {
  const store = createStore(isForeground)
  const updateStore = (): void => store.setState(isForeground())
  usePhoneSettings.subscribe(updateStore)
  document.addEventListener('visibilitychange', updateStore)
  return { isForeground: store.getState, subscribe: store.subscribe }
}
