import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { radius, spacing } from './theme'
import { Touchable } from './Touchable'
import { useColors } from './useColors'

type ListRowProps = {
  title: string
  description?: string
  icon?: LucideIcon
  trailing?: ReactNode
  onPress?: () => void
  isDestructive?: boolean
  isDisabled?: boolean
}

/** A row of a menu sheet or of a settings card. */
export function ListRow({
  title,
  description,
  icon: Icon,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps) {
  const colors = useColors()
  const color = isDestructive ? 'error' : 'text'
  const iconFill = isDestructive ? colors.errorSurface : colors.surfaceVariant
  const content = (
    <>
      {Icon && (
        <View style={[styles.icon, { backgroundColor: iconFill }]}>
          <Icon size={18} color={colors[color]} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  )

  if (!onPress) {
    return <View style={styles.row}>{content}</View>
  }
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.45 },
  icon: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
})
