import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { MIN_TOUCH_SIZE, radius, spacing } from './theme'
import { Touchable } from './Touchable'
import { useColors } from './useColors'

type ChipProps = {
  label: string
  onPress: () => void
  icon?: LucideIcon
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean
}

export function Chip({ label, onPress, icon: Icon, isSelected }: ChipProps) {
  const colors = useColors()
  const foreground = isSelected ? 'onPrimary' : 'text'
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {Icon && (
          <Icon size={15} color={colors[foreground]} style={styles.icon} />
        )}
        <AppText
          variant="bodyMedium"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, fontSize: 14 },
})
