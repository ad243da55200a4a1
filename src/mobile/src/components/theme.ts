export const lightColors = {
  background: '#F7F7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#ECECE7',
  border: '#E2E2DC',
  outline: '#C4C4BE',
  text: '#131315',
  textSecondary: '#63636B',
  primary: '#131315',
  onPrimary: '#FFFFFF',
  /** A fill under `onAccent`. Never text or a lone outline on a light surface. */
  accent: '#D6FF3D',
  onAccent: '#131315',
  error: '#B3261E',
  errorSurface: '#FFE3DF',
  warning: '#7A4B00',
  warningSurface: '#FFF1D6',
  success: '#1B7A43',
  backdrop: 'rgba(11, 11, 12, 0.5)',
  /** A fill over footage, under `onScrim`. */
  scrim: 'rgba(11, 11, 12, 0.72)',
  onScrim: '#FFFFFF',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B0B0C',
  surface: '#1A1A1D',
  surfaceVariant: '#27272B',
  border: '#303035',
  outline: '#4A4A52',
  text: '#F5F5F2',
  textSecondary: '#A0A0A8',
  primary: '#D6FF3D',
  onPrimary: '#131315',
  error: '#FF9C91',
  errorSurface: '#3D1714',
  warning: '#FFD08A',
  warningSurface: '#3A2A0C',
  success: '#5FE0A0',
  backdrop: 'rgba(0, 0, 0, 0.64)',
}

/** Fills for avatars and illustrations, under `onAccent` in both themes. */
export const pastels = {
  peach: '#FFD9C7',
  sky: '#CFE6FF',
  lilac: '#D9D2FF',
  mint: '#CFF2DD',
}

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radius = {
  thumbnail: 8,
  input: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
}

export const MIN_TOUCH_SIZE = 44
export const BUTTON_HEIGHTS = { large: 52, small: MIN_TOUCH_SIZE }
export const MOTION_DURATION_MS = 220

/** Text in fixed-height controls stops growing here; body text has no cap. */
export const MAX_CONTROL_FONT_SCALE = 1.3
