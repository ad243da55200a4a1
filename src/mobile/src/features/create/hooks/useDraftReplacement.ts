import { useState } from 'react'
import { getDraft } from '../draftStore'
import { hasUnsavedWork } from '../utils/draftStatus'

export type ReplaceDraftSheetProps = {
  isVisible: boolean
  onReplace: () => void
  onClose: () => void
}

/**
 * Guards `replaceDraft`: if it would lose work, it is first confirmed in a
 * `ReplaceDraftSheet` that takes `sheetProps`.
 */
export function useDraftReplacement(replaceDraft: () => void): {
  requestReplacement: () => void
  sheetProps: ReplaceDraftSheetProps
} {
  const [isVisible, setIsVisible] = useState(false)
  return {
    requestReplacement: () =>
      hasUnsavedWork(getDraft()) ? setIsVisible(true) : replaceDraft(),
    sheetProps: {
      isVisible,
      onReplace: () => {
        setIsVisible(false)
        replaceDraft()
      },
      onClose: () => setIsVisible(false),
    },
  }
}
