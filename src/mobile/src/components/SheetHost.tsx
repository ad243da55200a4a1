import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const SetOpenSheetCountContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {})

/**
 * Draws sheets over `children`, which it hides from screen readers meanwhile.
 * A sheet's `aria-modal` cannot: Android ignores it, and iOS hides only siblings.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0)
  const isCovered = openSheetCount > 0

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <Portal.Host>
        <View
          // A change in view flattening would reattach the native child views.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOpenSheetCountContext>
  )
}

/** Counts as an open sheet of the enclosing `SheetHost` while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext)
  useEffect(() => {
    if (!isOpen) {
      return
    }
    setOpenSheetCount((count) => count + 1)
    return () => setOpenSheetCount((count) => count - 1)
  }, [isOpen, setOpenSheetCount])
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
