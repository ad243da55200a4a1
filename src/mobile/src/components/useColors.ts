import { useTheme } from 'react-native-paper'
import type { PaperTheme } from './paperThemes'
import type { Colors } from './theme'

export function useColors(): Colors {
  return useTheme<PaperTheme>().tokens
}
