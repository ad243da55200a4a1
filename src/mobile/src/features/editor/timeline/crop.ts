import { clamp } from 'react-native-reanimated'
import type { MotionKeyframes, Rectangle, Segment } from '@/api/generated/model'
import { OUTPUT_ASPECT_RATIO } from './frames'

/** Returns the centre of the 9:16 window, as a fraction of the clip's width. */
export function getWindowCenterX(segment: Segment): number {
  return segment.follow_product ? (segment.focus_x ?? 0.5) : 0.5
}

/** Returns the base framing inside the 9:16 window, on one axis. */
function computeFraming(segment: Segment, windowSize: number, focus: number) {
  'worklet'
  const windowCenter = segment.follow_product ? focus : 0.5
  const windowStart = clamp(windowCenter - windowSize / 2, 0, 1 - windowSize)
  const size = windowSize / segment.zoom
  const maxStart = windowStart + windowSize - size
  return { start: clamp(focus - size / 2, windowStart, maxStart), size }
}

/**
 * Returns the visible rectangle, in fractions of the clip's upright frame.
 * `progress` is 0 on the segment's first frame and 1 on its last.
 */
export function computeCrop(
  segment: Segment,
  keyframes: MotionKeyframes,
  clipAspectRatio: number,
  progress: number
): Rectangle {
  'worklet'
  const focusX = segment.focus_x ?? 0.5
  const focusY = segment.focus_y ?? 0.5
  const relativeRatio = OUTPUT_ASPECT_RATIO / clipAspectRatio
  const column = computeFraming(segment, Math.min(1, relativeRatio), focusX)
  const row = computeFraming(segment, Math.min(1, 1 / relativeRatio), focusY)

  const easedProgress = progress * progress * (3 - 2 * progress)
  const scale =
    keyframes.start_scale +
    (keyframes.end_scale - keyframes.start_scale) * easedProgress
  // The anchor is the fixed point of the zoom.
  let anchorX = clamp((focusX - column.start) / column.size, 0, 1)
  const anchorY = clamp((focusY - row.start) / row.size, 0, 1)
  if (keyframes.is_panning) {
    // The threshold is off 0.5 so that rounding cannot reverse a centred pan.
    anchorX = anchorX > 0.499 ? easedProgress : 1 - easedProgress
  }
  const width = column.size / scale
  const height = row.size / scale
  return {
    x: column.start + (column.size - width) * anchorX,
    y: row.start + (row.size - height) * anchorY,
    width,
    height,
  }
}
