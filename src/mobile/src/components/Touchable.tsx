import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
})
