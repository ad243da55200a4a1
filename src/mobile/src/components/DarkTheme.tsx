import type { PropsWithChildren } from 'react'
import { ThemeProvider } from 'react-native-paper'
import { darkPaperTheme } from './paperThemes'

/** Applies the dark tokens to its children, whatever the system theme. */
export function DarkTheme({ children }: PropsWithChildren) {
  return <ThemeProvider theme={darkPaperTheme}>{children}</ThemeProvider>
}
