import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { setSubmission } from '../draftActions'
import { useDraft } from '../draftStore'
import {
  computeUploadProgress,
  type FootageItem,
  isCropPending,
  listActiveUploads,
} from '../utils/footage'

/** Stands in for Create between its press and the server's answer. */
export function SubmissionFooter({ footage }: { footage: FootageItem[] }) {
  const { t } = useTranslation(['create', 'common'])
  const isOnline = useIsOnline()
  const isWaiting = useDraft((draft) => draft.submission.status === 'waiting')
  const uploads = listActiveUploads(footage)
  const isFootageReady = uploads.length === 0 && !footage.some(isCropPending)
  const onlineNote = t(
    uploads.length > 0 ? 'options.waiting.note' : 'options.waiting.cropNote'
  )

  if (!isWaiting || (isOnline && isFootageReady)) {
    return (
      <>
        <AppText variant="secondary" color="textSecondary">
          {t(isOnline ? 'options.sending.note' : 'options.sending.offlineNote')}
        </AppText>
        <Button
          label={t('options.sending.label')}
          isLoading
          requiresNetwork
          onPress={() => {}}
        />
      </>
    )
  }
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
