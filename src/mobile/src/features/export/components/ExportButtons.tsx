import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { LabelledProgress } from '@/components/LabelledProgress'
import { spacing } from '@/components/theme'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useAdExport } from '../hooks/useAdExport'

export function ExportButtons({ ad, isLocked }: { ad: Ad; isLocked: boolean }) {
  const { t } = useTranslation(['finish', 'common'])
  const isOnline = useIsOnline()
  const { isDenied } = usePermission('photoLibrary')
  const { saveVideo, shareVideo, cancelDownload, progress } = useAdExport(ad)
  const size = isLocked ? 'small' : 'large'

  if (progress !== null) {
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <LabelledProgress label={t('downloading')} progress={progress} />
        </View>
        <Button
          label={t('common:cancel')}
          variant="secondary"
          onPress={cancelDownload}
        />
        <DoubleTapGuard />
      </View>
    )
  }
  if (!isOnline && !isLocked) {
    return <Button label={t('share')} onPress={shareVideo} requiresNetwork />
  }
  return (
    <>
      {!isLocked && <PermissionBanner permission="photoLibrary" />}
      <View style={styles.row}>
        <Button
          label={t('save')}
          icon={isLocked ? Lock : Download}
          variant="secondary"
          size={size}
          onPress={saveVideo}
          isDisabled={isLocked || isDenied}
          style={styles.saveButton}
        />
        <Button
          label={t('share')}
          icon={isLocked ? Lock : Share}
          size={size}
          onPress={shareVideo}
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
  saveButton: { flexGrow: 1 },
  shareButton: { flexGrow: 6, flexShrink: 0 },
})
