import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext)

  const handleBack = useEffectEvent(() => {
    // `BackHandler` is global, and a covered screen stays mounted.
    if (navigation && !navigation.isFocused()) {
      return false
    }
    onBack()
    return true
  })

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack()
    )
    return () => subscription.remove()
  }, [isEnabled])
}
