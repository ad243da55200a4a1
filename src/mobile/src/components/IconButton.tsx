import type { LucideIcon } from 'lucide-react-native'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Spinner } from './Spinner'
import { type ColorName, MIN_TOUCH_SIZE, radius } from './theme'
import { Touchable } from './Touchable'
import { useColors } from './useColors'

type IconButtonVariant = 'plain' | 'tonal' | 'primary' | 'scrim'

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { fill?: ColorName; foreground: ColorName }
> = {
  plain: { foreground: 'text' },
  tonal: { fill: 'surfaceVariant', foreground: 'text' },
  primary: { fill: 'primary', foreground: 'onPrimary' },
  scrim: { fill: 'scrim', foreground: 'onScrim' },
}

type IconButtonProps = {
  icon: LucideIcon
  /** Read by screen readers. */
  label: string
  onPress: () => void
  variant?: IconButtonVariant
  /** Fills the glyph, for play and pause. */
  isFilled?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  isFilled = false,
  isDisabled = false,
  isLoading = false,
  style,
}: IconButtonProps) {
  const colors = useColors()
  const { fill, foreground } = VARIANT_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, fill && { backgroundColor: colors[fill] }]}>
        {isLoading ? (
          <Spinner color={foreground} />
        ) : (
          <Icon
            size={variant === 'plain' ? 22 : 18}
            color={colors[foreground]}
            fill={isFilled ? colors[foreground] : 'none'}
          />
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
})
