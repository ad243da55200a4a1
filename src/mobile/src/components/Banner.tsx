import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from './AppText'
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from './theme'
import { Touchable } from './Touchable'
import { useAnnouncement } from './useAnnouncement'
import { useColors } from './useColors'

const VERTICAL_PADDING = 10

type BannerTone = 'info' | 'warning' | 'error'

const TONE_COLORS: Record<
  BannerTone,
  { fill: ColorName; foreground: ColorName }
> = {
  info: { fill: 'surfaceVariant', foreground: 'text' },
  warning: { fill: 'warningSurface', foreground: 'warning' },
  error: { fill: 'errorSurface', foreground: 'error' },
}

type BannerProps = {
  message: string
  tone?: BannerTone
  icon?: LucideIcon
  errorCode?: string
  action?: { label: string; onPress: () => void }
  style?: StyleProp<ViewStyle>
}

export function Banner({
  message,
  tone = 'warning',
  icon: Icon = CircleAlert,
  errorCode,
  action,
  style,
}: BannerProps) {
  const colors = useColors()
  const { fill, foreground } = TONE_COLORS[tone]
  useAnnouncement(tone === 'error' ? message : null)
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={16} color={colors[foreground]} />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
          {errorCode ? (
            <AppText variant="label" color={foreground}>
              {errorCode}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText
              variant="secondaryStrong"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingVertical: VERTICAL_PADDING,
  },
  // The action moves below the message when it would leave less than this width.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -VERTICAL_PADDING,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
})
