import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { fonts, MAX_CONTROL_FONT_SCALE, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'

// Seven buttons fit a 390-point screen; a narrower one shows a partial button.
const MIN_WIDTH = 47

type ToolButtonProps = { icon: LucideIcon; label: string; onPress: () => void }

export function ToolButton({ icon: Icon, label, onPress }: ToolButtonProps) {
  const colors = useColors()
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon size={22} color={colors.text} />
      <AppText
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: { fontFamily: fonts.medium },
})
