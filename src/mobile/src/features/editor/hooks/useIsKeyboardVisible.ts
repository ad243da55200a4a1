import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => {
    const subscriptions = [
      // Only iOS sends this event, and it resizes the screen at the same time.
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isVisible
}
