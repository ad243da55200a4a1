import Zap from 'lucide-react-native/icons/zap'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from './theme'
import { useColors } from './useColors'

type CreditBadgeProps = {
  creditAmount: number
  /** Swaps fill and text, for use on an accent background. */
  isInverted?: boolean
}

export function CreditBadge({ creditAmount, isInverted }: CreditBadgeProps) {
  const colors = useColors()
  const foreground = isInverted ? 'accent' : 'onAccent'
  const backgroundColor = isInverted ? colors.onAccent : colors.accent
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Zap size={12} color={colors[foreground]} fill={colors[foreground]} />
      <AppText
        variant="secondaryStrong"
        color={foreground}
        isTabular
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {creditAmount}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
})
