import { clamp } from 'es-toolkit'

const ZOOM_DURATION_MS = 10_000

export type TrimRange = { inMs: number; outMs: number }
export type TrimEdge = keyof TrimRange
/** A range and the edge that was moved to get it. */
export type TrimChange = { range: TrimRange; edge: TrimEdge }
export type TrimBounds = { durationMs: number; minDurationMs: number }

/** Moves `edge` as close to `timeMs` as the clip and the other edge allow. */
export function moveTrimEdge(
  { inMs, outMs }: TrimRange,
  edge: TrimEdge,
  timeMs: number,
  { durationMs, minDurationMs }: TrimBounds
): TrimRange {
  'worklet'
  const wholeMs = Math.round(timeMs)
  return edge === 'inMs'
    ? { inMs: Math.max(0, Math.min(wholeMs, outMs - minDurationMs)), outMs }
    : {
        inMs,
        outMs: Math.min(durationMs, Math.max(wholeMs, inMs + minDurationMs)),
      }
}

/** Fits a trim into the clip, whose duration the device may have overstated. */
export function fitTrimRange(
  trim: { inMs: number; outMs: number | null },
  bounds: TrimBounds
): TrimRange {
  const outMs = Math.min(trim.outMs ?? Infinity, Math.floor(bounds.durationMs))
  return moveTrimEdge({ inMs: 0, outMs }, 'inMs', trim.inMs, bounds)
}

/** Returns the part of the clip that a zoomed trim bar shows around `timeMs`. */
export function computeZoomRange(
  timeMs: number,
  durationMs: number
): TrimRange {
  const inMs = clamp(
    timeMs - ZOOM_DURATION_MS / 2,
    0,
    durationMs - ZOOM_DURATION_MS
  )
  return { inMs, outMs: inMs + ZOOM_DURATION_MS }
}
