import {
  buildLine,
  buildSegment,
  buildTimeline,
} from '../../../../dev/testing/timelineBuilders'
import { removeLineAndOverlays, updateLineOverlays } from './overlayEdits'

const LINE_TEXT = 'They hold 350ml.'

function buildOverlayTimeline(overlayText: string) {
  return buildTimeline(
    [buildSegment('a', { overlay_text: overlayText })],
    [buildLine(LINE_TEXT, 'a')]
  )
}

test.each([
  ['a copy of the line takes its new words', 'They hold 350ml', 'Big.', 'Big.'],
  ['an outdated excerpt is removed', 'Holds 350ml', 'They hold 400ml.', null],
  [
    'an excerpt that is still spoken stays',
    'Holds 350ml',
    'Each holds 350ml!',
    'Holds 350ml',
  ],
  ['unrelated text stays', 'New colours', 'Big.', 'New colours'],
  ['the end card stays', '350ml\nHold one', 'Big.', '350ml\nHold one'],
])('%s', (_name, overlayText, text, expectedText) => {
  const timeline = buildOverlayTimeline(overlayText)

  const result = updateLineOverlays(
    timeline,
    { id: LINE_TEXT, text },
    LINE_TEXT
  )

  expect(result.segments[0].overlay_text).toBe(expectedText)
})

test('removing a line clears its excerpt up to the next line', () => {
  const timeline = buildTimeline(
    ['a', 'b', 'c'].map((id) => buildSegment(id, { overlay_text: '350ml' })),
    [buildLine(LINE_TEXT, 'a'), buildLine('closing', 'c')]
  )

  const result = removeLineAndOverlays(timeline, LINE_TEXT)

  expect(result.segments.map((segment) => segment.overlay_text)).toEqual([
    null,
    null,
    '350ml',
  ])
})
