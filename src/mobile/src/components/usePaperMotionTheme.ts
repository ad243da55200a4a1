import { useReducedMotion } from 'react-native-reanimated'

/** Returns a `theme` prop that applies reduced motion, which Paper ignores under a custom theme. */
export function usePaperMotionTheme(): { animation: { scale: number } } {
  return { animation: { scale: useReducedMotion() ? 0 : 1 } }
}
