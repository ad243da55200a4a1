import { StyleSheet, Text, type TextProps } from 'react-native'
import { type ColorName, fonts } from './theme'
import { useColors } from './useColors'

export type AppTextProps = TextProps & {
  variant?: keyof typeof typography
  color?: ColorName
  align?: 'left' | 'center' | 'right'
  /** Gives every digit the same width, for times and credits. */
  isTabular?: boolean
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors()
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

export const typography = StyleSheet.create({
  display: {
    fontFamily: fonts.bold,
    fontSize: 44,
    lineHeight: 48,
    letterSpacing: -1.4,
  },
  hero: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 38,
    letterSpacing: -1,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 32,
    letterSpacing: -0.8,
  },
  subtitle: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
})

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
})
