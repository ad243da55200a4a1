import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useOnAppState } from '@/services/useOnAppState'

/** Calls `onLeave` when another screen opens or the app goes to the background. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useNavigation()
  const handleLeave = useEffectEvent(onLeave)

  useEffect(
    () => navigation.addListener('blur', () => handleLeave()),
    [navigation]
  )
  useOnAppState('background', onLeave)
}
