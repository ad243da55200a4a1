import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ConfirmSheet'

type DeleteRecordingSheetProps = {
  isVisible: boolean
  onConfirm: () => void
  onClose: () => void
}

export function DeleteRecordingSheet(props: DeleteRecordingSheetProps) {
  const { t } = useTranslation('uploads')
  return (
    <ConfirmSheet
      {...props}
      title={t('deleteRecording.title')}
      message={t('deleteRecording.message')}
      confirmLabel={t('deleteRecording.confirm')}
      cancelLabel={t('deleteRecording.keep')}
    />
  )
}
