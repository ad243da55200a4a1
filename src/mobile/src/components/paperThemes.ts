import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper'
import { type Colors, darkColors, fonts, lightColors } from './theme'

export type PaperTheme = MD3Theme & { tokens: Colors }

function createPaperTheme(base: MD3Theme, tokens: Colors): PaperTheme {
  return {
    ...base,
    tokens,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: 'normal' },
    }),
    colors: {
      ...base.colors,
      primary: tokens.primary,
      onPrimary: tokens.onPrimary,
      background: tokens.background,
      onBackground: tokens.text,
      surface: tokens.surface,
      onSurface: tokens.text,
      surfaceVariant: tokens.surfaceVariant,
      onSurfaceVariant: tokens.textSecondary,
      outline: tokens.outline,
      outlineVariant: tokens.border,
      error: tokens.error,
      errorContainer: tokens.errorSurface,
      inverseSurface: tokens.text,
      inverseOnSurface: tokens.background,
      inversePrimary: tokens.background,
      backdrop: tokens.backdrop,
    },
  }
}

export const lightPaperTheme = createPaperTheme(MD3LightTheme, lightColors)
export const darkPaperTheme = createPaperTheme(MD3DarkTheme, darkColors)
