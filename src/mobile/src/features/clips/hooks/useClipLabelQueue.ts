import { updateClip } from '@/api/generated/endpoints'
import { useBackgroundTask } from '@/api/useBackgroundTask'
import { showToast } from '@/components/toast'
import { useUploads } from '@/features/uploads/uploadStore'
import { i18n } from '@/i18n'
import { cacheClip, updateListedClips } from '../clipCache'
import { dequeueLabel, useClipLabelStore } from '../clipLabelStore'

const SEND_INTERVAL_MS = 600

type LabelEntry = [clipId: string, label: string]

async function sendLabel([clipId, label]: LabelEntry): Promise<void> {
  const renamedClip = await updateClip(clipId, { label })
  cacheClip(renamedClip)
  updateListedClips((clips) =>
    clips.map((clip) => (clip.id === clipId ? renamedClip : clip))
  )
  dequeueLabel(clipId, label)
}

function discardLabel([clipId, label]: LabelEntry, errorCode: string): void {
  dequeueLabel(clipId, label)
  if (errorCode !== 'not_found') {
    showToast(i18n.t('clips:labelNotSaved', { label }), 'error')
  }
}

/** Sends changed labels, each once its clip has been uploaded. */
export function useClipLabelQueue(): void {
  const labels = useClipLabelStore((state) => state.labels)
  const uploadingClipIds = useUploads().map((upload) => upload.clipId)
  useBackgroundTask({
    item: Object.entries(labels).find(
      ([clipId]) => !uploadingClipIds.includes(clipId)
    ),
    getKey: ([clipId]) => clipId,
    processItem: sendLabel,
    onFailure: discardLabel,
    delayMs: SEND_INTERVAL_MS,
  })
}
