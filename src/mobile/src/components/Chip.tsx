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
  const isRadio = isSelected !== undefined
  const foreground = isSelected ? 'onPrimary' : 'text'
  const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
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
          numberOfLines={isRadio ? 1 : undefined}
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
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.input,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, fontSize: 14 },
})
