import {
  buildClip,
  buildContext,
  buildLine,
  buildSegment,
  buildTimedTake,
  buildTimeline,
  listRanges,
} from '../../../../dev/testing/timelineBuilders'
import { fitLength, fitSegmentsToLine } from './fitEdits'

describe('fitSegmentsToLine', () => {
  const timeline = buildTimeline(
    [buildSegment('a'), buildSegment('b')],
    [buildLine('first', 'a'), buildLine('second', 'b')]
  )

  test('grows the segment to a longer take', () => {
    const context = buildContext({ takes: [buildTimedTake('first', 3000)] })

    const result = fitSegmentsToLine(timeline, context, 'first')

    expect(listRanges(result)).toEqual([
      [0, 3000],
      [0, 2000],
    ])
  })

  test('grows only as far as the clip has footage', () => {
    const context = buildContext({
      clips: { clip: buildClip({ duration_ms: 2400 }) },
      takes: [buildTimedTake('first', 3000)],
    })

    const result = fitSegmentsToLine(timeline, context, 'first')

    expect(listRanges(result)[0]).toEqual([0, 2400])
  })

  test('lets a take run over a following segment that has no line', () => {
    const oneLineTimeline = {
      ...timeline,
      voice_lines: [buildLine('first', 'a')],
    }
    const context = buildContext({ takes: [buildTimedTake('first', 3000)] })

    const result = fitSegmentsToLine(oneLineTimeline, context, 'first')

    expect(result).toEqual(oneLineTimeline)
  })
})

describe('fitLength', () => {
  test('shortens the other segments of an ad that is too long', () => {
    const timeline = buildTimeline([
      buildSegment('a', { out_ms: 3000 }),
      buildSegment('b'),
      buildSegment('c'),
    ])

    const result = fitLength(timeline, buildContext(), 'a')

    expect(listRanges(result)).toEqual([
      [0, 3000],
      [0, 1500],
      [0, 1500],
    ])
  })

  test('lengthens the protected segment when there is no other', () => {
    const timeline = buildTimeline([buildSegment('a')])

    const result = fitLength(timeline, buildContext(), 'a')

    expect(listRanges(result)).toEqual([[0, 4000]])
  })

  test('moves time from a silent segment to speech that is cut off', () => {
    const timeline = buildTimeline(
      [buildSegment('a', { out_ms: 4000 }), buildSegment('b')],
      [buildLine('closing', 'b')]
    )
    const context = buildContext({ takes: [buildTimedTake('closing', 3000)] })

    const result = fitLength(timeline, context)

    expect(listRanges(result)).toEqual([
      [0, 3000],
      [0, 3000],
    ])
  })

  test('shortens a segment with silence before one that its line fills', () => {
    const timeline = buildTimeline(
      [buildSegment('a'), buildSegment('b', { out_ms: 5000 })],
      [buildLine('hook', 'a'), buildLine('closing', 'b')]
    )
    const context = buildContext({
      takes: [buildTimedTake('hook', 2000), buildTimedTake('closing', 1000)],
    })

    const result = fitLength(timeline, context)

    expect(listRanges(result)).toEqual([
      [0, 2000],
      [0, 4000],
    ])
  })

  test('never cuts a talking segment', () => {
    const timeline = buildTimeline([
      buildSegment('a', { out_ms: 7000, is_talking: true }),
      buildSegment('b'),
    ])

    const result = fitLength(timeline, buildContext())

    expect(listRanges(result)[0]).toEqual([0, 7000])
  })
})
