import { chooseResolution, describeResolution } from './cameraResolution'

test.each([
  [2560, 1440, '1440p'],
  [1440, 2560, '1440p'],
  [1920, 1440, '1080p'],
  [3840, 2160, '1080p'],
])(
  'a camera that adds %d×%d to 1080p records in %s',
  (width, height, expectedResolution) => {
    const sizes = [
      { width: 1920, height: 1080 },
      { width, height },
    ]

    expect(chooseResolution(sizes)).toBe(expectedResolution)
  }
)

test.each([
  [2560, 1440, '1440p'],
  [1920, 1080, '1080p'],
])('labels a negotiated %d×%d as %s', (width, height, expectedResolution) => {
  expect(describeResolution({ width, height })).toBe(expectedResolution)
})
