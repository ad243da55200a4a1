import { computeScrollDistance } from './FormScrollView'

const VIEWPORT = { top: 100, bottom: 400 }

test('a visible input needs no scrolling', () => {
  expect(computeScrollDistance({ top: 200, bottom: 250 }, VIEWPORT)).toBe(0)
})

test('a covered input is scrolled to a margin above the bottom edge', () => {
  expect(computeScrollDistance({ top: 500, bottom: 560 }, VIEWPORT)).toBe(176)
})

test('an input taller than the viewport keeps its top in view', () => {
  expect(computeScrollDistance({ top: 300, bottom: 900 }, VIEWPORT)).toBe(200)
})
