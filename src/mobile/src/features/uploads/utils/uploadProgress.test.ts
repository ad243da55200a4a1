import { formatRemainingTransfer } from './uploadProgress'

test.each([
  [12_582_912, null, '12\u00a0MB left'],
  [12_582_912, 104_858, '12\u00a0MB left, about 2 minutes'],
  [1000, 5_000_000, '1\u00a0MB left, about 1 second'],
  [0, 5_000_000, 'Almost done'],
])('formats %d bytes at %p bytes a second', (bytes, rate, expected) => {
  expect(formatRemainingTransfer(bytes, rate)).toBe(expected)
})
