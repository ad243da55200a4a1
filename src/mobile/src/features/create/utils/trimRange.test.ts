import { computeZoomRange, fitTrimRange, moveTrimEdge } from './trimRange'

const BOUNDS = { durationMs: 10_000, minDurationMs: 500 }
const RANGE = { inMs: 2000, outMs: 6000 }

test.each([
  ['inMs', -300, { inMs: 0, outMs: 6000 }],
  ['outMs', 10_400, { inMs: 2000, outMs: 10_000 }],
] as const)('%s stops at the end of the clip', (edge, timeMs, expected) => {
  expect(moveTrimEdge(RANGE, edge, timeMs, BOUNDS)).toEqual(expected)
})

test.each([
  ['inMs', 9000, { inMs: 5500, outMs: 6000 }],
  ['outMs', 0, { inMs: 2000, outMs: 2500 }],
] as const)('%s keeps the minimum duration', (edge, timeMs, expected) => {
  expect(moveTrimEdge(RANGE, edge, timeMs, BOUNDS)).toEqual(expected)
})

test('an open trim ends with the clip', () => {
  const range = fitTrimRange({ inMs: 1000, outMs: null }, BOUNDS)

  expect(range).toEqual({ inMs: 1000, outMs: 10_000 })
})

test('a trim beyond the measured duration moves into the clip', () => {
  const range = fitTrimRange({ inMs: 10_200, outMs: 10_800 }, BOUNDS)

  expect(range).toEqual({ inMs: 9500, outMs: 10_000 })
})

test.each([
  [2000, { inMs: 0, outMs: 10_000 }],
  [90_000, { inMs: 85_000, outMs: 95_000 }],
  [180_000, { inMs: 170_000, outMs: 180_000 }],
])('the zoom range around %i ms stays inside the clip', (timeMs, expected) => {
  expect(computeZoomRange(timeMs, 180_000)).toEqual(expected)
})
