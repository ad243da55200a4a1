import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing } from './theme'
import { useColors } from './useColors'

type CardListItemProps = PropsWithChildren<{ index: number; itemCount: number }>

/** One row's slice of a card, for virtualised lists that no `Card` can wrap. */
export function CardListItem({
  index,
  itemCount,
  children,
}: CardListItemProps) {
  const colors = useColors()
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {index > 0 && (
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1 },
})
