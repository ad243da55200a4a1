import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { IconButton } from '@/components/IconButton'
import { ProgressBar } from '@/components/ProgressBar'
import { radius, spacing } from '@/components/theme'
import { retryClipUpload } from '../clipUploads'
import type { ClipUpload } from '../uploadStore'
import {
  canRetryUpload,
  formatUploadStage,
  measureUploads,
} from '../utils/uploadProgress'
import { AssetThumbnail } from './AssetThumbnail'

type UploadRowProps = {
  upload: ClipUpload
  onCancel: () => void
  onOpenLibrary: () => void
}

export function UploadRow({ upload, onCancel, onOpenLibrary }: UploadRowProps) {
  const { t } = useTranslation('uploads')
  const isOnline = useIsOnline()
  const name = upload.label || upload.asset?.fileName || t('unnamedClip')

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AssetThumbnail asset={upload.asset} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          {!upload.errorCode && (
            <>
              <AppText variant="secondary" color="textSecondary" isTabular>
                {formatUploadStage(upload, isOnline)}
              </AppText>
              <ProgressBar
                progress={measureUploads([upload]).progress}
                label={t('progressLabel', { name })}
              />
            </>
          )}
        </View>
        {canRetryUpload(upload) && (
          <IconButton
            icon={RotateCw}
            variant="tonal"
            label={t('retry', { name })}
            onPress={() => retryClipUpload(upload.clipId)}
          />
        )}
        <IconButton
          icon={X}
          variant="tonal"
          label={t('cancel', { name })}
          onPress={onCancel}
        />
      </View>
      {upload.errorCode ? (
        <Banner
          tone="error"
          message={getErrorCodeMessage(upload.errorCode)}
          errorCode={upload.errorCode}
          action={
            upload.errorCode === 'storage_full'
              ? { label: t('openLibrary'), onPress: onOpenLibrary }
              : undefined
          }
        />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 44, height: 56, borderRadius: radius.thumbnail },
  text: { flex: 1, gap: 3, marginHorizontal: spacing.md },
})
