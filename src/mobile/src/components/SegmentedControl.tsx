import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { AppText } from './AppText'
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radius } from './theme'
import { Touchable } from './Touchable'
import { useColors } from './useColors'

type SegmentedControlProps<Value> = {
  /** Read by screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors()
  const selectedColor = useTheme().dark ? colors.outline : colors.surface
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.option,
                isSelected && { backgroundColor: selectedColor },
              ]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radius.input },
  target: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_SIZE, padding: 3 },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input - 3,
  },
})
