import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { setSubmission } from '../draftActions'
import {
  computeUploadProgress,
  type FootageItem,
  listActiveUploads,
} from '../utils/footage'

/** Is shown while Create waits for uploads, the crop check or a connection. */
export function WaitingFooter({ footage }: { footage: FootageItem[] }) {
  const { t } = useTranslation(['create', 'common'])
  const isOnline = useIsOnline()
  const uploads = listActiveUploads(footage)
  const onlineNote = t(
    uploads.length > 0 ? 'options.waiting.note' : 'options.waiting.cropNote'
  )

  return (
    <>
      {uploads.length > 0 && (
        <>
          <UploadSummary uploads={uploads} />
          <ProgressBar
            progress={computeUploadProgress(footage)}
            label={t('options.waiting.progressLabel')}
          />
        </>
      )}
      <AppText variant="secondary" color="textSecondary">
        {isOnline ? onlineNote : t('options.waiting.offlineNote')}
      </AppText>
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={() => setSubmission({ status: 'idle' })}
      />
    </>
  )
}
