import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { AppText, type AppTextProps } from './AppText'
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, radius, spacing } from './theme'
import { Touchable } from './Touchable'
import { useColors } from './useColors'

const THUMB_TRAVEL = 18

type SwitchRowProps = {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  description?: string
  icon?: LucideIcon
  labelVariant?: AppTextProps['variant']
  isDisabled?: boolean
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon: Icon,
  labelVariant = 'body',
  isDisabled = false,
}: SwitchRowProps) {
  const colors = useColors()
  const checkedThumbColor = useTheme().dark ? colors.onPrimary : colors.accent
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }))

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {Icon && <Icon size={18} color={colors.text} />}
      <View style={styles.text}>
        <AppText variant={labelVariant}>{label}</AppText>
        {description ? (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.outline },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? checkedThumbColor : colors.onScrim },
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: 0.45 },
  text: { flex: 1, paddingVertical: 6 },
  track: { width: 46, height: 28, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
})
