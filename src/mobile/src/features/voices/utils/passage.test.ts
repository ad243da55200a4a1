import { getPassagePosition } from './passage'

const PASSAGE = 'Good morning. How are you? Come in.'

test('the current sentence follows the reading pace', () => {
  expect(getPassagePosition(PASSAGE, 1500)).toEqual({
    readText: 'Good morning. ',
    currentText: 'How are you? ',
    unreadText: 'Come in.',
  })
})

test('the last sentence stays current for a slow reader', () => {
  expect(getPassagePosition(PASSAGE, 60_000).currentText).toBe('Come in.')
})
