import type { LucideIcon } from 'lucide-react-native'
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react'
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native'
import { useTheme } from 'react-native-paper'
import { AppText } from './AppText'
import { ErrorText } from './ErrorText'
import { fonts, MAX_CONTROL_FONT_SCALE, radius, spacing } from './theme'
import { useColors } from './useColors'
import { useImmediateText } from './useImmediateText'

export type TextFieldProps = Omit<TextInputProps, 'value'> & {
  label: string
  value: string
  /** Leaves the label to screen readers, where the placeholder is enough. */
  isLabelHidden?: boolean
  icon?: LucideIcon
  trailing?: ReactNode
  error?: string
  hint?: string
  containerStyle?: StyleProp<ViewStyle>
  ref?: Ref<ComponentRef<typeof TextInput>>
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  icon: Icon,
  trailing,
  error,
  hint,
  containerStyle,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors()
  const isDark = useTheme().dark
  const [text, setText] = useImmediateText(value)
  const [isFocused, setIsFocused] = useState(false)
  const validBorderColor = isFocused ? colors.primary : colors.border

  return (
    <View style={[styles.container, containerStyle]}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      >
        {Icon && <Icon size={18} color={colors.textSecondary} />}
        <View style={styles.inputColumn}>
          {!isLabelHidden && (
            <AppText
              aria-hidden
              variant="label"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.text}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            {...inputProps}
            value={text}
            onChangeText={(typedText) => {
              setText(typedText)
              onChangeText?.(typedText)
            }}
            onFocus={(event) => {
              setIsFocused(true)
              onFocus?.(event)
            }}
            onBlur={(event) => {
              setIsFocused(false)
              onBlur?.(event)
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              !isLabelHidden &&
                (inputProps.multiline ? styles.belowLabel : styles.overLabel),
              { color: colors.text },
              style,
            ]}
          />
        </View>
        {trailing}
      </View>
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 3,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  inputColumn: { flex: 1 },
  label: { position: 'absolute', top: 7 },
  input: {
    minHeight: 50,
    paddingLeft: 0,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 14,
    fontFamily: fonts.regular,
    fontSize: 15,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { lineHeight: 20, textAlignVertical: 'top' },
  // A single-line input covers its label, so that the whole field takes the tap.
  overLabel: { position: 'relative', paddingTop: 22, paddingBottom: 6 },
  belowLabel: { marginTop: 24, paddingTop: 0, paddingBottom: spacing.sm },
})
