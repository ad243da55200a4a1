import { useEffect, useState } from 'react'
import { generateCaption, getGetAdQueryKey } from '@/api/generated/endpoints'
import type { Ad } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'
import { useChargingMutation } from '@/api/useChargingMutation'
import { isCaptionJobRunning } from '@/features/projects/utils/adStatus'
import {
  sendCaptionDraft,
  setCaptionDraft,
  useCaptionDrafts,
} from '../captionDrafts'

type Caption = {
  text: string
  setText: (text: string) => void
  generateText: () => void
  /** Restores the text that the last AI caption replaced. */
  undoGeneration: (() => void) | null
  isGenerating: boolean
  hasJobFailed: boolean
  error: unknown
}

export function useCaption(ad: Ad): Caption {
  const text =
    useCaptionDrafts((state) => state.captionsByAdId[ad.id]) ?? ad.caption
  const [replacedText, setReplacedText] = useState('')
  const generation = useChargingMutation(
    async (options) => {
      await sendCaptionDraft(ad.id)
      return generateCaption(ad.id, options)
    },
    (updatedAd) => queryClient.setQueryData(getGetAdQueryKey(ad.id), updatedAd)
  )
  const isGenerating = generation.isPending || isCaptionJobRunning(ad)
  const hasJobFailed = generation.isSuccess && ad.caption_state === 'failed'

  // A failed job is refunded.
  useEffect(() => {
    if (hasJobFailed) {
      void invalidateUrls('/account')
    }
  }, [hasJobFailed])

  function setText(newText: string): void {
    setReplacedText('')
    setCaptionDraft(ad.id, newText)
  }

  return {
    text,
    setText,
    generateText: () => {
      setReplacedText(text)
      generation.mutate()
    },
    undoGeneration:
      replacedText && replacedText !== text
        ? () => setText(replacedText)
        : null,
    isGenerating,
    hasJobFailed,
    error: generation.error,
  }
}
