import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { radius, spacing } from '@/components/theme'
import { retryClipUpload } from '@/features/uploads/clipUploads'
import { canRetryUpload } from '@/features/uploads/utils/uploadProgress'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { FootageItem } from '../utils/footage'
import { FootageThumbnail } from './FootageThumbnail'

type FootageFailureProps = { item: FootageItem; errorCode: string }

export function FootageFailure({ item, errorCode }: FootageFailureProps) {
  const { t } = useTranslation(['create', 'common'])
  const navigation = useAppNavigation()
  const { upload } = item
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <FootageThumbnail item={item} style={styles.thumbnail} />
        <Banner
          tone="error"
          message={getErrorCodeMessage(errorCode)}
          errorCode={errorCode}
          style={styles.fill}
        />
      </View>
      {upload && canRetryUpload(upload) && (
        <View style={styles.row}>
          {errorCode === 'storage_full' && (
            <Button
              label={t('footage.openLibrary')}
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('ClipLibrary')}
              style={styles.button}
            />
          )}
          <Button
            label={t('common:tryAgain')}
            icon={RotateCw}
            variant="secondary"
            size="small"
            onPress={() => retryClipUpload(upload.clipId)}
            style={styles.button}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  thumbnail: { width: 56, borderRadius: radius.input },
  fill: { flex: 1 },
  button: { flexGrow: 1 },
})
