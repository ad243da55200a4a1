import {
  buildClip,
  buildContext,
  buildLine,
  buildSegment,
  buildTimeline,
  listRanges,
} from '../../../../dev/testing/timelineBuilders'
import {
  addSegment,
  deleteSegment,
  moveSegment,
  splitSegment,
} from './sequenceEdits'

const context = buildContext()

test('a split cuts the clip where the frame offset falls at the segment’s speed', () => {
  const timeline = buildTimeline([
    buildSegment('a', { out_ms: 5000, speed: 2 }),
  ])

  const result = splitSegment(timeline, context, 'a', 30, 'b')

  expect(listRanges(result)).toEqual([
    [0, 2000],
    [2000, 5000],
  ])
})

test('a split that would leave less than 0.5 s changes nothing', () => {
  const timeline = buildTimeline([buildSegment('a')])

  const result = splitSegment(timeline, context, 'a', 14, 'b')

  expect(result).toEqual(timeline)
})

test('a deleted segment passes its line to the next segment', () => {
  const timeline = buildTimeline(
    [buildSegment('a'), buildSegment('b')],
    [buildLine('hook', 'a')]
  )

  const result = deleteSegment(timeline, 'a')

  expect(result.voice_lines).toMatchObject([{ id: 'hook', segment_id: 'b' }])
})

test('the only segment cannot be deleted', () => {
  const timeline = buildTimeline([buildSegment('a')])

  const result = deleteSegment(timeline, 'a')

  expect(result.segments).toHaveLength(1)
})

test('a line moves with its segment', () => {
  const timeline = buildTimeline(
    [buildSegment('a'), buildSegment('b')],
    [buildLine('first', 'a'), buildLine('second', 'b')]
  )

  const result = moveSegment(timeline, 0, 1)

  expect(result.voice_lines.map(({ id }) => id)).toEqual(['second', 'first'])
})

test('a clip added at the end goes before the end card', () => {
  const timeline = buildTimeline([
    buildSegment('a'),
    buildSegment('card', { overlay_text: 'Mug\nShop now' }),
  ])

  const result = addSegment(timeline, 2, buildClip(), 'new')

  expect(result.segments.map(({ id }) => id)).toEqual(['a', 'new', 'card'])
})
