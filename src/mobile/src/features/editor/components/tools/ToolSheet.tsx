import Check from 'lucide-react-native/icons/check'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { FadeIn } from '@/components/FadeIn'
import { IconButton } from '@/components/IconButton'
import { radius, spacing } from '@/components/theme'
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
  useHardwareBack(true, onClose)

  return (
    <FadeIn style={styles.fill}>
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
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
            style={styles.fill}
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
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.border }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </FadeIn>
  )
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
})
