import { StyleSheet } from 'react-native'
import { radius, spacing } from '@/components/theme'

export const COLUMN_COUNT = 3

const CELL_PADDING = 3

export const gridStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  fullWidthRow: {
    paddingHorizontal: CELL_PADDING,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  cell: { width: '100%', padding: CELL_PADDING },
  picture: {
    aspectRatio: 0.77,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
})
