import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, spacing } from './theme'
import { useColors } from './useColors'

type CardProps = ViewProps & { isSelected?: boolean }

export function Card({ isSelected = false, style, ...viewProps }: CardProps) {
  const colors = useColors()
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isSelected && {
          borderColor: colors.primary,
          boxShadow: `0 0 0 1px ${colors.primary}`,
        },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.card, borderWidth: 1 },
})
