import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'
import { useIsOnline } from '@/api/connectivity'
import { showToast } from '@/components/toast'
import { useUnsentLabels } from '@/features/clips/clipLabelStore'
import { setSubmission } from '../draftActions'
import { useDraftOptions } from '../draftStore'
import { useDraftProduct } from '../hooks/useDraftProduct'
import { useFootage } from '../hooks/useFootage'
import { isCropPending, isProductCropped } from '../utils/footage'
import { buildProjectRequest } from '../utils/projectRequest'

type SubmissionWatcherProps = { voiceId: string; unprocessedClipIds: string[] }

/**
 * Releases a waiting Create once the server has everything that it refers to,
 * or stops it for a crop warning that the user has not seen.
 */
export function SubmissionWatcher({
  voiceId,
  unprocessedClipIds,
}: SubmissionWatcherProps) {
  const { t } = useTranslation('create')
  const isOnline = useIsOnline()
  const options = useDraftOptions()
  const { productId, unsentEdit } = useDraftProduct()
  const footage = useFootage()
  const unsentLabels = useUnsentLabels()

  const errorCode =
    unsentEdit?.errorCode ?? footage.find((item) => item.errorCode)?.errorCode
  const hasUnsentEdits =
    unsentEdit !== undefined ||
    footage.some(({ selection }) => selection.clipId in unsentLabels)
  const hasNewCropWarning = footage
    .filter(isProductCropped)
    .some(({ selection }) => unprocessedClipIds.includes(selection.clipId))
  const request =
    isOnline && !hasUnsentEdits && !footage.some(isCropPending)
      ? buildProjectRequest(productId, footage, { ...options, voiceId })
      : null

  useEffect(() => {
    if (errorCode) {
      setSubmission({ status: 'failed', errorCode })
    } else if (hasNewCropWarning) {
      setSubmission({ status: 'cropFound' })
      showToast(t('options.cropFound'), 'info')
    } else if (request) {
      setSubmission({
        status: 'sending',
        idempotencyKey: createUuid(),
        request,
      })
    }
  }, [errorCode, hasNewCropWarning, request, t])

  return null
}
