import { config } from '../../../../dev/api/records'
import { findViolatedLimit } from './clipLimits'

test.each([
  [0, 1000, 'too_short'],
  [1000, 1000, null],
  [180_000, 1_073_741_824, null],
  [182_000, 1000, 'too_long'],
  [5000, 1_073_741_825, 'too_large'],
  [null, null, null],
])(
  'a video of %p ms and %p bytes gives %p',
  (durationMs, sizeBytes, expected) => {
    expect(findViolatedLimit({ durationMs, sizeBytes }, config.limits)).toBe(
      expected
    )
  }
)
