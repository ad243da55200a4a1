import { computeSpriteLayout } from './spriteLayout'

const CLIP = {
  duration_ms: 10_000,
  width: 200,
  height: 100,
  filmstrip_url: null,
  filmstrip_frame_count: 5,
}
const VIEWPORT = { width: 40, height: 50 }

test('centres the frame at the given time in the viewport', () => {
  const layout = computeSpriteLayout(CLIP, 4500, VIEWPORT)

  expect(layout).toEqual({ width: 500, height: 50, left: -230, top: 0 })
})

test('shows the last frame at the end of the clip', () => {
  expect(computeSpriteLayout(CLIP, 10_000, VIEWPORT).left).toBe(-430)
})

test('centres the viewport on an off-centre product', () => {
  expect(computeSpriteLayout(CLIP, 0, VIEWPORT, 0.75).left).toBe(-55)
})

test('never shows the next frame beside a product at the edge', () => {
  expect(computeSpriteLayout(CLIP, 0, VIEWPORT, 1).left).toBe(-60)
})
