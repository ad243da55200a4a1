import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AdSummary } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { ErrorBanner } from '@/components/ErrorBanner'
import { LabelledProgress } from '@/components/LabelledProgress'
import { RemoteImage } from '@/components/RemoteImage'
import { Sheet } from '@/components/Sheet'
import { radius, spacing } from '@/components/theme'
import { useAnnouncement } from '@/components/useAnnouncement'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import type { AdExport } from '../hooks/useAdExport'
import { SavedCheck } from './SavedCheck'

export type BatchSaveSheetProps = {
  ads: AdSummary[]
  adExport: AdExport
  isVisible: boolean
  onClose: () => void
}

/** Shows which of `ads` are saved. After a failure, it offers to save the rest. */
export function BatchSaveSheet({
  ads,
  adExport,
  isVisible,
  onClose,
}: BatchSaveSheetProps) {
  const { t } = useTranslation(['finish', 'common'])
  const { isDenied } = usePermission('photoLibrary')
  const { isAdSaved, saveAds, progress, error } = adExport
  const unsavedAds = ads.filter((ad) => !isAdSaved(ad))
  const savedCount = ads.length - unsavedAds.length
  const isComplete = unsavedAds.length === 0
  const isInterrupted = !isComplete && progress === null
  useAnnouncement(isVisible && isComplete ? t('saved') : null)

  return (
    <Sheet
      title={t(isComplete ? 'saved' : 'save')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          {isVisible && isInterrupted && (
            <Button
              label={t('batch.saveRest', { count: unsavedAds.length })}
              onPress={() => saveAds(unsavedAds)}
              isDisabled={isDenied}
              requiresNetwork
            />
          )}
          <Button
            label={t(isComplete ? 'common:done' : 'common:cancel')}
            variant={isComplete ? 'primary' : 'secondary'}
            onPress={onClose}
          />
        </>
      }
    >
      <PermissionBanner permission="photoLibrary" />
      <ErrorBanner error={error} />
      <View style={styles.thumbnails}>
        {ads.map((ad) => (
          <RemoteImage
            key={ad.id}
            url={ad.thumbnail_url}
            style={styles.thumbnail}
          >
            {isAdSaved(ad) && <SavedCheck size={28} />}
          </RemoteImage>
        ))}
      </View>
      <LabelledProgress
        label={t('batch.savedCount', { savedCount, adCount: ads.length })}
        progress={(savedCount + (progress ?? 0)) / ads.length}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.sm },
  thumbnail: {
    flex: 1,
    maxWidth: 76,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
})
