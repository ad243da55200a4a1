import { type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './AppText'
import { FormScrollView } from './FormScrollView'
import { MOTION_TIMING } from './motion'
import { MOTION_DURATION_MS, radius, spacing } from './theme'
import { useColors } from './useColors'
import { useHardwareBack } from './useHardwareBack'
import { useSheetDrag } from './useSheetDrag'

export type SheetProps = PropsWithChildren<{
  isVisible: boolean
  onClose: () => void
  title: string
  /** Leaves the title to screen readers. */
  isTitleHidden?: boolean
  /** A control at the right of the title. */
  trailing?: ReactNode
  /** Pinned below the scrolling content. */
  footer?: ReactNode
  /** Set to false to keep the screen behind the sheet at full brightness. */
  isBackdropDimmed?: boolean
  /** Set to false when the content is a list, which then gets no margins. */
  isScrollable?: boolean
}>

type SheetPanelProps = SheetProps & {
  onMountedChange: (isMounted: boolean) => void
}

export function SheetPanel({
  isVisible,
  onClose,
  onMountedChange,
  title,
  isTitleHidden = false,
  trailing,
  footer,
  isBackdropDimmed = true,
  isScrollable = true,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const openProgress = useSharedValue(0)
  const { dragGesture, onPanelLayout } = useSheetDrag(openProgress, onClose)

  useHardwareBack(isVisible, onClose)

  useEffect(() => {
    openProgress.set(withTiming(isVisible ? 1 : 0, MOTION_TIMING))
    if (isVisible) {
      return
    }
    const timer = setTimeout(() => onMountedChange(false), MOTION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isVisible, onMountedChange, openProgress])

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
  }))
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - openProgress.get()) * 100}%` as const }],
  }))

  return (
    <View
      role="dialog"
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      {isBackdropDimmed && (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
            backdropStyle,
          ]}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('dismiss')}
          onPress={() => onClose()}
          style={[styles.fill, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          onLayout={onPanelLayout}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom + spacing.md,
            },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View
                style={[styles.handle, { backgroundColor: colors.outline }]}
              />
              {!isTitleHidden && (
                <View style={styles.titleRow}>
                  <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={3}
                    style={styles.fill}
                  >
                    {title}
                  </AppText>
                  {trailing}
                </View>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <FormScrollView
              // Lets a hardware keyboard scroll content that has no control.
              tabIndex={0}
              style={styles.content}
              contentContainerStyle={styles.scrollContent}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={styles.content}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Absorbs the second tap of a double tap, which would press the screen behind.
  closing: { pointerEvents: 'box-only' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flexGrow: 0, flexShrink: 1 },
  scrollContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
})
