import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { retryAd } from '@/api/generated/endpoints'
import type { AdSummary } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { useChargingMutation } from '@/api/useChargingMutation'
import { AppText } from '@/components/AppText'
import { ErrorBanner } from '@/components/ErrorBanner'
import { spacing } from '@/components/theme'
import { ChargeButton } from '@/features/credits/components/ChargeButton'

type AdFailureProps = { ad: AdSummary; retryCredits: number }

export function AdFailure({ ad, retryCredits }: AdFailureProps) {
  const { t } = useTranslation('projects')
  const retry = useChargingMutation(
    (options) => retryAd(ad.id, options),
    () => invalidateUrls(`/projects/${ad.project_id}`)
  )

  return (
    <View style={styles.container}>
      <View>
        <AppText variant="secondaryStrong" color="error">
          {t('failedAndRefunded', { count: ad.refunded_credits })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {getErrorCodeMessage(ad.error_code ?? 'unexpected')}
        </AppText>
      </View>
      <ErrorBanner error={retry.error} />
      <View style={styles.row}>
        <AppText variant="label" color="textSecondary" style={styles.errorCode}>
          {ad.error_code}
        </AppText>
        <ChargeButton
          label={t('retry')}
          icon={RotateCw}
          variant="secondary"
          size="small"
          creditAmount={retryCredits}
          onPress={retry.mutate}
          isLoading={retry.isPending}
          style={styles.retryButton}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The error code takes the spare width, so the button grows only once it wraps.
  errorCode: { flexGrow: 100 },
  retryButton: { flexGrow: 1 },
})
