import { darkColors, lightColors, pastels } from '../theme'

/** The artwork's fills, which are visible on the background of both themes. */
export const palette = {
  ...pastels,
  accent: lightColors.accent,
  black: lightColors.text,
  gray: darkColors.border,
  white: lightColors.surface,
}
