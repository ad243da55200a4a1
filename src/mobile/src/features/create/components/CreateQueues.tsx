import { useClipLabelQueue } from '@/features/clips/hooks/useClipLabelQueue'
import { useProductEditQueue } from '@/features/products/hooks/useProductEditQueue'
import { useProductEdits } from '@/features/products/productEditStore'
import { useUploadQueue } from '@/features/uploads/hooks/useUploadQueue'
import { useDraft } from '../draftStore'
import { useSubmissionQueue } from '../hooks/useSubmissionQueue'
import { LibraryPreloader } from './LibraryPreloader'
import { SubmissionWatcher } from './SubmissionWatcher'

/**
 * Sends queued products, clips, labels and the Create request from any screen.
 * It draws nothing, and is mounted once while an account is signed in.
 */
export function CreateQueues() {
  const submission = useDraft((draft) => draft.submission)
  const queuedEdits = useProductEdits().filter((edit) => !edit.errorCode)
  useProductEditQueue()
  useUploadQueue(queuedEdits.map((edit) => edit.productId))
  useClipLabelQueue()
  useSubmissionQueue()
  return (
    <>
      <LibraryPreloader />
      {submission.status === 'waiting' && (
        <SubmissionWatcher
          voiceId={submission.voiceId}
          unprocessedClipIds={submission.unprocessedClipIds}
        />
      )}
    </>
  )
}
