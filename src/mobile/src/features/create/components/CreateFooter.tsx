import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { ChargeButton } from '@/features/credits/components/ChargeButton'
import { updateOptions } from '../draftActions'
import { useDraftOptions } from '../draftStore'
import type { FootageIssue } from '../utils/checkFootage'
import { computeAdCredits, findAffordableBatch } from '../utils/estimate'

type CreateFooterProps = {
  isClonedVoice: boolean
  hasVoice: boolean
  footageIssue: FootageIssue | null
  onCreate: () => void
}

/** The live estimate with Create, or with the ways out of a low balance. */
export function CreateFooter({
  isClonedVoice,
  hasVoice,
  footageIssue,
  onCreate,
}: CreateFooterProps) {
  const { t } = useTranslation('create')
  const config = useConfig()
  const isOnline = useIsOnline()
  const balance = useAccount().credit_balance
  const options = useDraftOptions()
  const count = options.variantCount
  const adCredits = computeAdCredits(
    config.prices,
    options.targetLengthSec,
    isClonedVoice
  )
  const remainingCredits = balance - count * adCredits
  const affordableBatch =
    remainingCredits < 0 && isOnline
      ? findAffordableBatch(config, options, isClonedVoice, balance)
      : null
  const blockingIssue = footageIssue?.type === 'short' ? null : footageIssue

  return (
    <>
      {blockingIssue && (
        <AppText variant="secondary" color="error">
          {t(`options.blocked.${blockingIssue.type}`)}
        </AppText>
      )}
      <View aria-live="polite" style={styles.estimate}>
        <AppText variant="secondary" color="textSecondary" isTabular>
          {t('options.breakdown', { count, adCredits })}
        </AppText>
        {remainingCredits < 0 ? (
          <AppText variant="secondaryStrong" color="error" isTabular>
            {t('options.creditsMissing', { credits: -remainingCredits })}
          </AppText>
        ) : (
          <AppText variant="secondary" color="textSecondary" isTabular>
            {t('options.creditsLeft', { credits: remainingCredits })}
          </AppText>
        )}
      </View>
      {affordableBatch && (
        <Button
          label={t('options.affordable', {
            count: affordableBatch.variantCount,
            seconds: affordableBatch.targetLengthSec,
          })}
          variant="secondary"
          size="small"
          onPress={() => updateOptions(affordableBatch)}
        />
      )}
      <ChargeButton
        label={t('options.create', { count })}
        creditAmount={count * adCredits}
        isDisabled={!hasVoice || blockingIssue !== null}
        onPress={onCreate}
      />
    </>
  )
}

const styles = StyleSheet.create({
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
