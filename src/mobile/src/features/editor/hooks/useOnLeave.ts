import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useServices } from '@/services/ServicesContext'

/** Calls `onLeave` when another screen opens or the app goes to the background. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation()
  const { appState } = useServices()
  const handleLeave = useEffectEvent(onLeave)

  useEffect(
    () => navigation.addListener('blur', () => handleLeave()),
    [navigation]
  )
  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (!isForeground) {
          handleLeave()
        }
      }),
    [appState]
  )
}
