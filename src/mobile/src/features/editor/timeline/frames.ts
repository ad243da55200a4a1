import type { Segment } from '@/api/generated/model'
import type { FrameRange } from './types'

export const FRAME_RATE = 30
export const OUTPUT_WIDTH = 1080
export const OUTPUT_HEIGHT = 1920
export const OUTPUT_ASPECT_RATIO = OUTPUT_WIDTH / OUTPUT_HEIGHT

export function convertMsToFrames(durationMs: number): number {
  'worklet'
  return Math.round((durationMs * FRAME_RATE) / 1000)
}

export function convertFramesToMs(frameCount: number): number {
  'worklet'
  return Math.round((frameCount * 1000) / FRAME_RATE)
}

export function countSegmentFrames(segment: Segment): number {
  'worklet'
  return convertMsToFrames((segment.out_ms - segment.in_ms) / segment.speed)
}

/** Returns the clip time that shows `frameOffset` frames into `segment`. */
export function computeSourceMs(segment: Segment, frameOffset: number): number {
  'worklet'
  return segment.in_ms + convertFramesToMs(frameOffset * segment.speed)
}

export function areOverlapping(first: FrameRange, second: FrameRange): boolean {
  'worklet'
  return (
    first.startFrame < second.endFrame && second.startFrame < first.endFrame
  )
}

export function getEndFrame(orderedRanges: readonly FrameRange[]): number {
  'worklet'
  return orderedRanges[orderedRanges.length - 1]?.endFrame ?? 0
}

/** Returns the index of the last of `startFrames` at or before `frame`, or -1. */
export function findLastStartIndex(
  startFrames: readonly number[],
  frame: number
): number {
  'worklet'
  return startFrames.filter((startFrame) => startFrame <= frame).length - 1
}

/** Returns the index of the range that contains `frame`, or -1. */
export function findRangeIndex(
  ranges: readonly FrameRange[],
  frame: number
): number {
  'worklet'
  return ranges.findIndex(
    ({ startFrame, endFrame }) => startFrame <= frame && frame < endFrame
  )
}
