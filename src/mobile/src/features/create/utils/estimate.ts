import type { Config, Prices } from '@/api/generated/model'

export type Batch = { variantCount: number; targetLengthSec: number }

export function computeAdCredits(
  prices: Prices,
  targetLengthSec: number,
  isClonedVoice: boolean
): number {
  const stepCount = targetLengthSec / prices.length_step_sec
  return (
    prices.ad_base_credits +
    prices.length_step_credits * stepCount +
    (isClonedVoice ? prices.cloned_voice_credits : 0)
  )
}

/**
 * Returns the most ads that `balance` covers at the requested length, else at
 * the longest shorter one of `target_lengths`. Null when it covers no ad.
 */
export function findAffordableBatch(
  { prices, target_lengths }: Pick<Config, 'prices' | 'target_lengths'>,
  requested: Batch,
  isClonedVoice: boolean,
  balance: number
): Batch | null {
  const lengthsSec = target_lengths
    .map((length) => length.length_sec)
    .filter((lengthSec) => lengthSec <= requested.targetLengthSec)
    .reverse()
  for (const targetLengthSec of lengthsSec) {
    const adCredits = computeAdCredits(prices, targetLengthSec, isClonedVoice)
    const affordableCount = Math.floor(balance / adCredits)
    if (affordableCount > 0) {
      const variantCount = Math.min(requested.variantCount, affordableCount)
      return { variantCount, targetLengthSec }
    }
  }
  return null
}
