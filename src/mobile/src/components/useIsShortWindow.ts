import { useWindowDimensions } from 'react-native'

const MIN_TALL_WINDOW_HEIGHT = 700

/** Whether the window is as short as that of a 16:9 phone. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT
}
