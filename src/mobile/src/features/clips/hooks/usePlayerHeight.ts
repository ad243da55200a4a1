import { useWindowDimensions } from 'react-native'

// A clip sheet's other content needs this much of the window's height.
const RESERVED_HEIGHT = 440
const MIN_HEIGHT = 190

export function usePlayerHeight(): number {
  return Math.max(MIN_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT)
}
