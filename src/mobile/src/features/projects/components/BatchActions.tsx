import Download from 'lucide-react-native/icons/download'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import type { AdSummary } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { FadeIn } from '@/components/FadeIn'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** A single ad is reviewed or saved from its own card. */
export const MIN_BATCH_SIZE = 2

type BatchActionsProps = {
  unreviewedAds: AdSummary[]
  exportableAdCount: number
  isSaving: boolean
  onSave: () => void
}

/** Reviews or saves all of a project's ads. Side by side, the labels are shorter. */
export function BatchActions({
  unreviewedAds,
  exportableAdCount,
  isSaving,
  onSave,
}: BatchActionsProps) {
  const { t } = useTranslation('projects', { keyPrefix: 'batch' })
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const isShortWindow = useIsShortWindow()
  const canReview = unreviewedAds.length >= MIN_BATCH_SIZE
  const canSave = exportableAdCount >= MIN_BATCH_SIZE

  return (
    <FadeIn style={[styles.buttons, isOnline && styles.row]}>
      {canSave && (
        <Button
          label={t(canReview ? 'saveShort' : 'save', {
            count: exportableAdCount,
          })}
          accessibilityLabel={t('save', { count: exportableAdCount })}
          icon={Download}
          variant={canReview ? 'secondary' : 'primary'}
          onPress={onSave}
          isLoading={isSaving}
          requiresNetwork
          style={styles.button}
        />
      )}
      {canReview && (
        <Button
          label={t(canSave && isShortWindow ? 'reviewShort' : 'review', {
            count: unreviewedAds.length,
          })}
          accessibilityLabel={t('review', { count: unreviewedAds.length })}
          onPress={() =>
            navigation.navigate('ScriptReview', { adId: unreviewedAds[0].id })
          }
          style={[styles.button, styles.reviewButton]}
        />
      )}
    </FadeIn>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  // Offline, "Needs internet connection" takes the full width.
  row: { flexDirection: 'row' },
  button: { flexGrow: 1 },
  reviewButton: { flexShrink: 0 },
})
