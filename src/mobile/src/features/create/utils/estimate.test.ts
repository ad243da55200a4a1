import { config } from '../../../../dev/api/records'
import { computeAdCredits, findAffordableBatch } from './estimate'

const FIVE_LONG_ADS = { variantCount: 5, targetLengthSec: 60 }

test.each([
  [15, false, 12],
  [30, false, 14],
  [60, true, 20],
])(
  'an ad of %i s with isClonedVoice %p costs %i credits',
  (lengthSec, isClonedVoice, expected) => {
    expect(computeAdCredits(config.prices, lengthSec, isClonedVoice)).toBe(
      expected
    )
  }
)

test('offers fewer ads of the same length first', () => {
  const batch = findAffordableBatch(config, FIVE_LONG_ADS, false, 60)

  expect(batch).toEqual({ variantCount: 3, targetLengthSec: 60 })
})

test('offers a shorter ad when the balance covers none of that length', () => {
  const batch = findAffordableBatch(config, FIVE_LONG_ADS, false, 15)

  expect(batch).toEqual({ variantCount: 1, targetLengthSec: 30 })
})

test('offers nothing below the price of the shortest ad', () => {
  expect(findAffordableBatch(config, FIVE_LONG_ADS, false, 11)).toBeNull()
})
