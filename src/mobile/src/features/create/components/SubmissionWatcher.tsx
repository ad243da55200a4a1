import { useEffect } from 'react'
import { v4 as createUuid } from 'uuid'
import { useIsOnline } from '@/api/connectivity'
import { useUnsentLabels } from '@/features/clips/clipLabelStore'
import { setSubmission } from '../draftActions'
import { useDraftOptions } from '../draftStore'
import { useDraftProduct } from '../hooks/useDraftProduct'
import { useFootage } from '../hooks/useFootage'
import { buildProjectRequest } from '../utils/projectRequest'

/** Releases a waiting Create once the server has everything that it refers to. */
export function SubmissionWatcher({ voiceId }: { voiceId: string }) {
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
  const request =
    isOnline && !hasUnsentEdits
      ? buildProjectRequest(productId, footage, { ...options, voiceId })
      : null

  useEffect(() => {
    if (errorCode) {
      setSubmission({ status: 'failed', errorCode })
    } else if (request) {
      setSubmission({
        status: 'sending',
        idempotencyKey: createUuid(),
        request,
      })
    }
  }, [errorCode, request])

  return null
}
