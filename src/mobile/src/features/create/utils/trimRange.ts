export type TrimRange = { inMs: number; outMs: number }
export type TrimEdge = keyof TrimRange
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
