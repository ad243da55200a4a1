import { useIsFocused } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { MOTION_DURATION_MS, radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { useHardwareBack } from '@/components/useHardwareBack'

type ToolSheetProps = PropsWithChildren<{
  title: string
  onClose: () => void
  /** Replaces the Done button. */
  trailing?: ReactNode
  footer?: ReactNode
}>

/** Unlike a modal sheet, it leaves the preview, play and undo usable. */
export function ToolSheet({
  title,
  onClose,
  trailing,
  footer,
  children,
}: ToolSheetProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { bottom: bottomInset } = useSafeAreaInsets()
  useHardwareBack(useIsFocused(), onClose)

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[
        styles.sheet,
        {
          backgroundColor: colors.surface,
          marginBottom: -bottomInset,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing ?? (
          <IconButton
            icon={Check}
            variant="tonal"
            label={t('done')}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
})
