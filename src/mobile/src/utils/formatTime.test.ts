import {
  formatClockTime,
  formatRelativeDate,
  formatSeconds,
} from './formatTime'

afterEach(() => jest.useRealTimers())

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [89_400, '1:29'],
])('formatClockTime(%d) is %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected)
})

test.each([
  [6_640, '6.6\u00a0s'],
  [10_000, '10\u00a0s'],
])('formatSeconds(%d) is %s', (durationMs, expected) => {
  expect(formatSeconds(durationMs)).toBe(expected)
})

test.each([
  ['2027-03-10T11:58', 'Just now'],
  ['2027-03-10T08:00', 'Today'],
  ['2027-03-09T23:00', 'Yesterday'],
  ['2027-01-03T12:00', '3 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('formatRelativeDate(%s) is %s', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00') })

  expect(formatRelativeDate(timestamp)).toBe(expected)
})
