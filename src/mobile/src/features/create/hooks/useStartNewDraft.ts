import { useServices } from '@/services/ServicesContext'
import { resetDraft } from '../draftActions'
import { openDraft } from '../utils/draftNavigation'
import { useDraftReplacement } from './useDraftReplacement'

/** The caller renders a `ReplaceDraftSheet` with `sheetProps`. */
export function useStartNewDraft() {
  const { files } = useServices()
  const { requestReplacement, sheetProps } = useDraftReplacement(() => {
    resetDraft(files)
    openDraft()
  })
  return { startNewDraft: requestReplacement, sheetProps }
}
