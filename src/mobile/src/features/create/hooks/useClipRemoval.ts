import { useState } from 'react'
import { useCancelUpload } from '@/features/uploads/hooks/useCancelUpload'
import { removeDraftClip } from '../draftClipActions'
import type { FootageItem } from '../utils/footage'

type Removal = { item: FootageItem; index: number; remainingCount: number }

/**
 * Removes items of `footage` from the draft. `lastRemoval` can be undone until
 * the clip count changes again. The caller renders a `DeleteRecordingSheet`
 * with `sheetProps`.
 */
export function useClipRemoval(footage: FootageItem[]) {
  const { requestCancellation, sheetProps } = useCancelUpload(removeDraftClip)
  const [lastRemoval, setLastRemoval] = useState<Removal | null>(null)
  if (lastRemoval && lastRemoval.remainingCount !== footage.length) {
    setLastRemoval(null)
  }

  function removeItem(item: FootageItem): void {
    const isUnsentRecording = item.upload?.asset === null
    if (!isUnsentRecording) {
      const index = footage.indexOf(item)
      setLastRemoval({ item, index, remainingCount: footage.length - 1 })
    }
    if (item.upload) {
      requestCancellation(item.upload)
    } else {
      removeDraftClip(item.selection.clipId)
    }
  }

  return { removeItem, lastRemoval, sheetProps }
}
