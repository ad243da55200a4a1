import { getMeterLevels, classifyLoudness } from './levels'

test.each([
  [0.2, 'quiet'],
  [0.7, 'good'],
  [1, 'loud'],
])('a peak of %d is classified as %s', (peakLevel, expectedLoudness) => {
  const levels = [...Array<number>(20).fill(0.1), peakLevel, 0.1]

  expect(classifyLoudness(levels)).toBe(expectedLoudness)
})

test('the silence before the first word is not classified', () => {
  expect(classifyLoudness([0, 0, 0])).toBeNull()
})

test('the meter shows the newest level at its progress', () => {
  expect(getMeterLevels([0.4, 0.5], 0.75, 4)).toEqual([0, 0.4, 0.5, 0])
})
