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
  const batches = target_lengths
    .filter(({ length_sec }) => length_sec <= requested.targetLengthSec)
    .map(({ length_sec }) => ({
      targetLengthSec: length_sec,
      variantCount: Math.min(
        requested.variantCount,
        Math.floor(
          balance / computeAdCredits(prices, length_sec, isClonedVoice)
        )
      ),
    }))
  return batches.filter((batch) => batch.variantCount > 0).at(-1) ?? null
}
