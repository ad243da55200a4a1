import { useEffect } from 'react'
import { useServices } from './ServicesContext'

/** While `isEnabled`, the screen does not lock, which would suspend the app. */
export function useKeepAwake(isEnabled: boolean): void {
  const { screenLock } = useServices()
  useEffect(
    () => (isEnabled ? screenLock.preventLock() : undefined),
    [isEnabled, screenLock]
  )
}
