import Check from 'lucide-react-native/icons/check'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { ErrorBanner } from '@/components/ErrorBanner'
import { LabelledProgress } from '@/components/LabelledProgress'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import type { AdExport } from '../hooks/useAdExport'

type ExportButtonsProps = { ad: Ad; adExport: AdExport; isLocked: boolean }

export function ExportButtons({ ad, adExport, isLocked }: ExportButtonsProps) {
  const { t } = useTranslation(['finish', 'common'])
  const isOnline = useIsOnline()
  const { isDenied } = usePermission('photoLibrary')
  const isShortWindow = useIsShortWindow()
  const { saveAds, shareAd, cancelExport, isAdSaved, progress } = adExport
  const isSaved = isAdSaved(ad)
  const saveIcon = isSaved ? Check : Download
  const size = isLocked || isShortWindow ? 'small' : 'large'

  if (progress !== null) {
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <LabelledProgress label={t('downloading')} progress={progress} />
        </View>
        <Button
          label={t('common:cancel')}
          variant="secondary"
          size={size}
          onPress={cancelExport}
        />
        <DoubleTapGuard />
      </View>
    )
  }
  if (!isOnline && !isLocked) {
    return (
      <Button
        label={t('share')}
        size={size}
        onPress={() => shareAd(ad)}
        requiresNetwork
      />
    )
  }
  return (
    <>
      {!isLocked && <PermissionBanner permission="photoLibrary" />}
      {!isLocked && <ErrorBanner error={adExport.error} />}
      <View style={styles.row}>
        <Button
          label={t(isSaved ? 'savedShort' : 'save')}
          icon={isLocked ? Lock : saveIcon}
          variant="secondary"
          size={size}
          onPress={() => saveAds([ad])}
          isDisabled={isLocked || isDenied}
          style={styles.saveButton}
        />
        <Button
          label={t('share')}
          icon={isLocked ? Lock : Share}
          size={size}
          onPress={() => shareAd(ad)}
          isDisabled={isLocked}
          style={styles.shareButton}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  progress: { flex: 1, justifyContent: 'center', marginRight: spacing.sm },
  // The fixed basis keeps both buttons in place when the label changes.
  saveButton: { flexGrow: 1, flexBasis: 180 },
  shareButton: { flexGrow: 6, flexShrink: 0 },
})
