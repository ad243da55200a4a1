import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from './AppText'
import { spacing } from './theme'
import { useIsShortWindow } from './useIsShortWindow'

type SectionHeaderProps = {
  title: string
  /** Secondary text at the right edge, such as a count. */
  detail?: string
  variant?: 'title' | 'heading' | 'bodyStrong'
  style?: StyleProp<ViewStyle>
}

export function SectionHeader({
  title,
  detail,
  variant = 'heading',
  style,
}: SectionHeaderProps) {
  const isShortWindow = useIsShortWindow()
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant={variant === 'title' && isShortWindow ? 'subtitle' : variant}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="secondary" color="textSecondary" isTabular>
          {detail}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
})
