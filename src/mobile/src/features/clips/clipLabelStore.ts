import { z } from 'zod'
import { defineAccountStore } from '@/features/auth/accountStore'

type ClipLabelState = { labels: Record<string, string> }

/** Labels that the server does not have yet, by clip id. */
export const useClipLabelStore = defineAccountStore<ClipLabelState>({
  name: 'clipLabels',
  schema: z.object({ labels: z.record(z.string(), z.string()) }),
  initialState: { labels: {} },
})

export function useUnsentLabels(): Partial<Record<string, string>> {
  return useClipLabelStore((state) => state.labels)
}

export function renameClip(clipId: string, label: string): void {
  useClipLabelStore.setState(({ labels }) => ({
    labels: { ...labels, [clipId]: label.trim() },
  }))
}

/** Dequeues `label`, unless the clip has been renamed again since. */
export function dequeueLabel(clipId: string, label: string): void {
  const { [clipId]: queuedLabel, ...labels } =
    useClipLabelStore.getState().labels
  if (queuedLabel === label) {
    useClipLabelStore.setState({ labels })
  }
}
