import type { CheckboxProps } from 'expo-checkbox'
import Check from 'lucide-react-native/icons/check'
import { Pressable, StyleSheet } from 'react-native'

/**
 * Looks and reads like expo-checkbox on a phone. The library's browser variant
 * passes neither `aria-label` to its input nor `style` to its box.
 */
export function BrowserCheckbox({
  'aria-label': label,
  value,
  onValueChange,
  color,
  style,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange?.(!value)}
      style={[
        styles.box,
        style,
        { borderColor: color },
        value && { backgroundColor: color },
      ]}
    >
      {value && <Check size={20} color="white" />}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
})
