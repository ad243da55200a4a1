import { useEffect, useEffectEvent } from 'react'
import { useServices } from './ServicesContext'

/** Calls `onEnter` each time the app changes to `state`. */
export function useOnAppState(
  state: 'foreground' | 'background',
  onEnter: () => void
): void {
  const { appState } = useServices()
  const handleEnter = useEffectEvent(onEnter)

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        const newState = isForeground ? 'foreground' : 'background'
        if (newState === state) {
          handleEnter()
        }
      }),
    [appState, state]
  )
}
