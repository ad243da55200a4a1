import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DoubleTapGuard } from './DoubleTapGuard'
import { FormScrollView } from './FormScrollView'
import { SheetHost } from './SheetHost'
import { spacing } from './theme'
import { useColors } from './useColors'

type ScreenProps = PropsWithChildren<{
  header?: ReactNode
  /** Pinned at the bottom, above the keyboard. Holds the primary action. */
  footer?: ReactNode
  hasFooterDivider?: boolean
  /** Set to false for a list or a fixed layout, which then gets no margins. */
  isScrollable?: boolean
  /** Without a footer, extends under the home bar. A list then adds the inset itself. */
  isEdgeToEdge?: boolean
  contentStyle?: StyleProp<ViewStyle>
}>

/** Lays out a screen inside the safe area and hosts the sheets among its children. */
export function Screen({
  header,
  footer,
  hasFooterDivider = true,
  isScrollable = true,
  isEdgeToEdge = isScrollable,
  contentStyle,
  children,
}: ScreenProps) {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const scrollInset = isEdgeToEdge && !footer ? insets.bottom : 0

  return (
    <SheetHost>
      <View
        style={[
          styles.fill,
          {
            backgroundColor: colors.background,
            paddingTop: insets.top,
            paddingBottom: insets.bottom - scrollInset,
          },
        ]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {header}
          {isScrollable ? (
            <FormScrollView
              style={styles.fill}
              contentContainerStyle={[
                styles.scrollContent,
                { paddingBottom: spacing.lg + scrollInset },
                contentStyle,
              ]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer ? (
            <View
              style={[
                styles.footer,
                hasFooterDivider && styles.divider,
                { borderColor: colors.border },
              ]}
            >
              {footer}
              {isFocused && <DoubleTapGuard />}
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </View>
    </SheetHost>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1 },
})
