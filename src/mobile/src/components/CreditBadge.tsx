import Zap from 'lucide-react-native/icons/zap'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from './theme'
import { useColors } from './useColors'

const TONE_COLORS = {
  accent: { fill: 'accent', foreground: 'onAccent' },
  /** For use on an accent background. */
  inverted: { fill: 'onAccent', foreground: 'accent' },
  disabled: { fill: 'surface', foreground: 'textSecondary' },
} as const

type CreditBadgeProps = {
  creditAmount: number
  tone: keyof typeof TONE_COLORS
}

export function CreditBadge({ creditAmount, tone }: CreditBadgeProps) {
  const colors = useColors()
  const { fill, foreground } = TONE_COLORS[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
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
