import { useState } from 'react'
import type { AdSummary, Project } from '@/api/generated/model'
import { useTimelineDraftStore } from '@/features/editor/drafts/draftStore'
import { isAdExportable } from '@/features/projects/utils/adStatus'
import type { BatchSaveSheetProps } from '../components/BatchSaveSheet'
import { useAdExport } from './useAdExport'

type BatchSave = {
  /** The approved ads whose video has all their edits. */
  exportableAds: AdSummary[]
  /** Resumes an unfinished save, or saves all of `exportableAds`. */
  startSave: () => void
  /** Stays true after a cancel until the photo library has finished its write. */
  isSaving: boolean
  sheetProps: BatchSaveSheetProps
}

export function useBatchSave(project: Project): BatchSave {
  const adExport = useAdExport()
  const drafts = useTimelineDraftStore((state) => state.drafts)
  // An ad that becomes exportable during a save does not join its batch.
  const [batch, setBatch] = useState<AdSummary[]>([])
  const [isVisible, setIsVisible] = useState(false)
  const exportableAds = project.ads.filter(
    (ad) => isAdExportable(ad) && (drafts[ad.id]?.status ?? 'saved') === 'saved'
  )

  function startSave(): void {
    setBatch(exportableAds)
    setIsVisible(true)
    const unsavedAds = exportableAds.filter((ad) => !adExport.isAdSaved(ad))
    if (unsavedAds.length > 0) {
      adExport.saveAds(unsavedAds)
    } else {
      adExport.clearSavedAds()
      adExport.saveAds(exportableAds)
    }
  }

  function closeSheet(): void {
    adExport.cancelExport()
    setIsVisible(false)
  }

  return {
    exportableAds,
    startSave,
    isSaving: adExport.progress !== null,
    sheetProps: { ads: batch, adExport, isVisible, onClose: closeSheet },
  }
}
