import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Spinner } from '@/components/Spinner'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { useUploadRateStore } from '../uploadRateStore'
import type { ClipUpload } from '../uploadStore'
import {
  formatRemainingTransfer,
  measureUploads,
} from '../utils/uploadProgress'

/** Says how many of `uploads` remain, with their size and the time left. */
export function UploadSummary({ uploads }: { uploads: ClipUpload[] }) {
  const { t } = useTranslation('uploads')
  const colors = useColors()
  const isOnline = useIsOnline()
  const bytesPerSec = useUploadRateStore((state) => state.bytesPerSec)
  const remaining = formatRemainingTransfer(
    measureUploads(uploads).remainingBytes,
    isOnline ? bytesPerSec : null
  )
  const state = isOnline ? 'uploading' : 'paused'

  return (
    <View style={styles.row}>
      {isOnline ? (
        <Spinner size={20} />
      ) : (
        <CloudOff size={20} color={colors.textSecondary} />
      )}
      <View style={styles.text}>
        <AppText variant="secondaryStrong">
          {t(`summary.${state}`, { count: uploads.length })}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isTabular>
          {remaining}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
