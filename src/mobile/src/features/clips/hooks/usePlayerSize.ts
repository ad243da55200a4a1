import { useWindowDimensions } from 'react-native'
import { spacing } from '@/components/theme'

// A clip sheet's other content needs this much of the window's height.
const RESERVED_HEIGHT = 416
const MIN_HEIGHT = 212

/**
 * Fits a player into a clip sheet, leaving `controlsHeight` below it. Without
 * `aspectRatio`, it fills the free space.
 */
export function usePlayerSize(
  aspectRatio: number | undefined,
  controlsHeight = 0
): {
  width: number
  height: number
} {
  const window = useWindowDimensions()
  const maxWidth = window.width - 2 * spacing.lg
  const maxHeight =
    Math.max(MIN_HEIGHT, window.height - RESERVED_HEIGHT) - controlsHeight
  if (aspectRatio === undefined) {
    return { width: maxWidth, height: maxHeight }
  }
  // A fractional width leaves a hairline of background beside the video.
  const width = Math.floor(Math.min(maxWidth, maxHeight * aspectRatio))
  return { width, height: width / aspectRatio }
}
