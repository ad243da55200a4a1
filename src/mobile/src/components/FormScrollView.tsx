import { type ComponentRef, useEffect, useRef } from 'react'
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native'
import { spacing } from './theme'

type VerticalBounds = { top: number; bottom: number }

/** Returns how far to scroll down to show `input`, without hiding its top. */
export function computeScrollDistance(
  input: VerticalBounds,
  viewport: VerticalBounds
): number {
  const hiddenHeight = input.bottom + spacing.lg - viewport.bottom
  return Math.max(0, Math.min(hiddenHeight, input.top - viewport.top))
}

/**
 * Keeps its focused input in view when the keyboard shrinks it, which iOS does
 * not do for a multiline input. Taps on its controls leave the keyboard open.
 */
export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current
      const input = TextInput.State.currentlyFocusedInput()
      if (!input || !scrollView?.contains(input)) {
        return
      }
      const distance = computeScrollDistance(
        input.getBoundingClientRect(),
        scrollView.getBoundingClientRect()
      )
      if (distance > 0) {
        scrollView.scrollTo({ y: scrollView.scrollTop + distance })
      }
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  )
}
