import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'

type OptionTileProps = PropsWithChildren<{
  label: string
  height: number
  isSelected: boolean
  onPress: () => void
}>

/** A radio button whose `children` picture the option. */
export function OptionTile({
  label,
  height,
  isSelected,
  onPress,
  children,
}: OptionTileProps) {
  const colors = useColors()
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.option}
    >
      <View
        aria-hidden
        style={[
          styles.tile,
          { height, backgroundColor: colors.surfaceVariant },
        ]}
      >
        {children}
        {isSelected && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.ring,
              { borderColor: colors.primary },
            ]}
          />
        )}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
  },
  ring: { borderWidth: 2, borderRadius: radius.input },
})
