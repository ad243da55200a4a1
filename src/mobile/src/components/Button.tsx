import type { LucideIcon } from 'lucide-react-native'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from './AppText'
import { CreditBadge } from './CreditBadge'
import { Spinner } from './Spinner'
import {
  BUTTON_HEIGHTS,
  type ColorName,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from './theme'
import { Touchable } from './Touchable'
import { useColors } from './useColors'
import { useIsShortWindow } from './useIsShortWindow'

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text'

const VARIANT_COLORS: Record<
  ButtonVariant,
  { fill?: ColorName; foreground: ColorName }
> = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  secondary: { fill: 'surfaceVariant', foreground: 'text' },
  danger: { fill: 'errorSurface', foreground: 'error' },
  text: { foreground: 'text' },
}

export type ButtonProps = {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  size?: 'large' | 'small'
  icon?: LucideIcon
  isIconFilled?: boolean
  /** Shows the price on the button. */
  creditAmount?: number
  isDisabled?: boolean
  isLoading?: boolean
  /** Shows the spinner of `isLoading` on a button that can still be pressed. */
  hasSpinner?: boolean
  /** While offline, disables the button and says that it needs a connection. */
  requiresNetwork?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Button({ requiresNetwork, ...props }: ButtonProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isShortWindow = useIsShortWindow()
  if (requiresNetwork && !isOnline) {
    const isLarge = props.size !== 'small'
    return (
      <BaseButton
        label={t('needsInternet')}
        icon={isLarge && !isShortWindow ? WifiOff : undefined}
        isDisabled
        onPress={props.onPress}
        size={props.size}
        variant={props.variant}
        style={[isLarge && styles.largeOffline, props.style]}
      />
    )
  }
  return <BaseButton {...props} />
}

function BaseButton({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isIconFilled = false,
  creditAmount,
  isDisabled = false,
  isLoading = false,
  hasSpinner = isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { fill, foreground } = VARIANT_COLORS[variant]
  const color = isDisabled ? 'textSecondary' : foreground
  const backgroundColor = fill && colors[isDisabled ? 'surfaceVariant' : fill]
  const badgeTone = backgroundColor === colors.accent ? 'inverted' : 'accent'
  const iconSize = size === 'large' ? 20 : 16
  const labelWithPrice =
    creditAmount === undefined
      ? label
      : `${label}, ${t('creditCount', { count: creditAmount })}`

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? labelWithPrice}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {hasSpinner && <Spinner size={iconSize} color={color} />}
      {!hasSpinner && Icon && (
        <Icon
          size={iconSize}
          color={colors[color]}
          fill={isIconFilled ? colors[color] : 'none'}
          style={styles.icon}
        />
      )}
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={size === 'large' ? styles.largeLabel : styles.smallLabel}
      >
        {label}
      </AppText>
      {creditAmount !== undefined && (
        <CreditBadge
          creditAmount={creditAmount}
          tone={isDisabled ? 'disabled' : badgeTone}
        />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: BUTTON_HEIGHTS.large,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  small: {
    minHeight: BUTTON_HEIGHTS.small,
    minWidth: MIN_TOUCH_SIZE,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  largeOffline: { paddingHorizontal: spacing.xs },
  icon: { flexShrink: 0 },
  largeLabel: { flexShrink: 1, fontSize: 16 },
  smallLabel: { flexShrink: 1, fontSize: 14, lineHeight: 17 },
})
