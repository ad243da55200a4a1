import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { DeleteRecordingSheet } from '@/features/uploads/components/DeleteRecordingSheet'
import { UploadRow } from '@/features/uploads/components/UploadRow'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { useCancelUpload } from '@/features/uploads/hooks/useCancelUpload'
import { useUploads } from '@/features/uploads/uploadStore'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { removeDraftClip } from '../draftClipActions'

type UploadStatusStripProps = { style?: StyleProp<ViewStyle> }

/** Summarises the upload queue and opens it. Renders nothing while it is empty. */
export function UploadStatusStrip({ style }: UploadStatusStripProps) {
  const hasUploads = useUploads().length > 0
  return hasUploads ? <UploadStatus style={style} /> : null
}

function UploadStatus({ style }: UploadStatusStripProps) {
  const { t } = useTranslation('uploads')
  const colors = useColors()
  const navigation = useAppNavigation()
  const uploads = useUploads()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { requestCancellation, sheetProps } = useCancelUpload(removeDraftClip)
  const activeUploads = uploads.filter((upload) => !upload.errorCode)
  const failedCount = uploads.length - activeUploads.length
  const openSheet = () => setIsSheetVisible(true)

  function openLibrary(): void {
    setIsSheetVisible(false)
    navigation.navigate('ClipLibrary')
  }

  return (
    <View style={[styles.container, style]}>
      {activeUploads.length > 0 && (
        <Touchable onPress={openSheet}>
          <Card style={styles.card}>
            <View style={styles.summary}>
              <UploadSummary uploads={activeUploads} />
            </View>
            <ChevronRight size={18} color={colors.textSecondary} />
          </Card>
        </Touchable>
      )}
      {failedCount > 0 && (
        <Banner
          tone="error"
          message={t('failedCount', { count: failedCount })}
          action={{ label: t('seeWhy'), onPress: openSheet }}
        />
      )}
      <Sheet
        isVisible={isSheetVisible && !sheetProps.isVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('title')}
      >
        {uploads.map((upload) => (
          <UploadRow
            key={upload.clipId}
            upload={upload}
            onCancel={() => requestCancellation(upload)}
            onOpenLibrary={openLibrary}
          />
        ))}
      </Sheet>
      <DeleteRecordingSheet {...sheetProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
})
