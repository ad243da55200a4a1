import {
  buildClip,
  buildContext,
  buildSegment,
  buildTimeline,
  listRanges,
} from '../../../../dev/testing/timelineBuilders'
import { replaceClip, setSegmentSpeed, trimSegment } from './segmentEdits'

const context = buildContext()

test('a trim stops at the end of the clip', () => {
  const timeline = buildTimeline([buildSegment('a')])

  const result = trimSegment(timeline, context, 'a', 'end', 12_000)

  expect(listRanges(result)).toEqual([[0, 10_000]])
})

test('a trim leaves 0.5 s after speed', () => {
  const timeline = buildTimeline([buildSegment('a', { speed: 2 })])

  const result = trimSegment(timeline, context, 'a', 'start', 1900)

  expect(listRanges(result)).toEqual([[1000, 2000]])
})

test('a faster speed takes earlier footage when the segment would be too short', () => {
  const timeline = buildTimeline([
    buildSegment('a', { in_ms: 9400, out_ms: 10_000 }),
  ])

  const result = setSegmentSpeed(timeline, context, timeline.segments[0], 2)

  expect(listRanges(result)).toEqual([[9000, 10_000]])
})

test('a return to the initial speed restores the initial range', () => {
  const segment = buildSegment('a', { in_ms: 9400, out_ms: 10_000 })
  const timeline = setSegmentSpeed(
    buildTimeline([segment]),
    context,
    segment,
    2
  )

  const result = setSegmentSpeed(timeline, context, segment, 1)

  expect(listRanges(result)).toEqual([[9400, 10_000]])
})

test('a replacement takes the same length from the middle of the new clip', () => {
  const timeline = buildTimeline([buildSegment('a')])

  const result = replaceClip(timeline, 'a', buildClip({ duration_ms: 6000 }))

  expect(listRanges(result)).toEqual([[2000, 4000]])
})

test('a replacement aims AI zoom at the product in the new clip', () => {
  const timeline = buildTimeline([
    buildSegment('a', { focus_x: 0.1, focus_y: 0.1 }),
  ])

  const result = replaceClip(
    timeline,
    'a',
    buildClip({ focus_x: 0.7, focus_y: 0.4 })
  )

  expect(result.segments[0]).toMatchObject({ focus_x: 0.7, focus_y: 0.4 })
})
