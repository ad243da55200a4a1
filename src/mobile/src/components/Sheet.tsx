import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSheetRegistration } from './SheetHost'
import { SheetPanel, type SheetProps } from './SheetPanel'

/**
 * A bottom sheet. It renders in the portal host of the enclosing `Screen`, so
 * its children see only the contexts that are provided above that `Screen`.
 */
export function Sheet(props: SheetProps) {
  useSheetRegistration(props.isVisible)

  // `KeyboardAvoidingView` does not avoid a keyboard that opened before it mounted.
  useEffect(() => {
    if (props.isVisible && Keyboard.isVisible()) {
      Keyboard.dismiss()
    }
  }, [props.isVisible])

  // The panel stays mounted until its exit animation has finished.
  const [isMounted, setIsMounted] = useState(props.isVisible)
  if (props.isVisible && !isMounted) {
    setIsMounted(true)
  }
  if (!isMounted) {
    return null
  }
  return (
    <Portal>
      <SheetPanel {...props} onMountedChange={setIsMounted} />
    </Portal>
  )
}
