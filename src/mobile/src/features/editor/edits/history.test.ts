import {
  buildSegment,
  buildTimeline,
} from '../../../../dev/testing/timelineBuilders'
import { EMPTY_HISTORY, recordEdit } from './history'

const first = buildTimeline([buildSegment('first')])
const second = buildTimeline([buildSegment('second')])

test('consecutive edits with one merge key are one undo step', () => {
  const history = recordEdit(EMPTY_HISTORY, first, 'typing')

  const result = recordEdit(history, second, 'typing')

  expect(result.past).toEqual([first])
})

test('an edit after an undo discards the redo steps', () => {
  const history = { past: [], future: [second] }

  const result = recordEdit(history, first)

  expect(result.future).toEqual([])
})
