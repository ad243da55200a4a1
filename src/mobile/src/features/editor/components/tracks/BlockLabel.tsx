import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import {
  type ColorName,
  MAX_CONTROL_FONT_SCALE,
  spacing,
} from '@/components/theme'
import { useColors } from '@/components/useColors'

type BlockLabelProps = { icon: LucideIcon; text: string; color?: ColorName }

export function BlockLabel({
  icon: Icon,
  text,
  color = 'text',
}: BlockLabelProps) {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <Icon size={13} color={colors[color]} style={styles.icon} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
})
