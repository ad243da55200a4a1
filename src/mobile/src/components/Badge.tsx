import type { LucideIcon } from 'lucide-react-native'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from './AppText'
import { Spinner } from './Spinner'
import {
  type ColorName,
  MAX_CONTROL_FONT_SCALE,
  radius,
  spacing,
} from './theme'
import { useColors } from './useColors'

type BadgeTone = 'neutral' | 'accent' | 'error' | 'warning' | 'scrim'

const TONE_COLORS: Record<
  BadgeTone,
  { fill: ColorName; foreground: ColorName }
> = {
  neutral: { fill: 'surfaceVariant', foreground: 'text' },
  accent: { fill: 'accent', foreground: 'onAccent' },
  error: { fill: 'errorSurface', foreground: 'error' },
  warning: { fill: 'warningSurface', foreground: 'warning' },
  scrim: { fill: 'scrim', foreground: 'onScrim' },
}

type BadgeProps = {
  label: string
  tone?: BadgeTone
  icon?: LucideIcon
  iconColor?: ColorName
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  iconColor,
  isLoading = false,
  style,
}: BadgeProps) {
  const colors = useColors()
  const { fill, foreground } = TONE_COLORS[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {isLoading && <Spinner size={11} color={foreground} />}
      {Icon && (
        <Icon
          size={13}
          strokeWidth={2.4}
          color={colors[iconColor ?? foreground]}
        />
      )}
      <AppText
        variant="label"
        color={foreground}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
})
