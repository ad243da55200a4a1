import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'
import { useConfig } from '@/api/useConfig'
import { requestRevoice } from '../drafts/speechRequestStore'
import {
  clearTypedText,
  setTypedText,
  useTypedLineStore,
} from '../drafts/typedLineStore'
import { fitSegmentsToLine } from '../edits/fitEdits'
import { type LineInput, writeLine } from '../edits/lineEdits'
import { updateLineOverlays } from '../edits/overlayEdits'
import { findTake } from '../timeline/takes'
import { isSpeakable, normalizeLineText } from '../timeline/words'
import type { AdDraft } from './useAdDraft'

/** A line without an `id` is new. */
export type LineTarget = Omit<LineInput, 'id'> & { id?: string }

export type LineForm = {
  text: string
  setText: (text: string) => void
  error: string | undefined
  isNewLine: boolean
  canSubmit: boolean
  creditAmount: number
  revoice: () => void
  /** Keeps the words without a take; Render speaks and charges them. */
  saveUnvoiced: () => void
  cancel: () => void
}

type LineFormCallbacks = {
  onRevoice: (line: LineInput) => void
  onClose?: () => void
}

export function useLineForm(
  draft: AdDraft,
  target: LineTarget,
  { onRevoice, onClose }: LineFormCallbacks
): LineForm {
  const { t } = useTranslation('editor')
  const { prices } = useConfig()
  const key = target.id ?? draft.ad.id
  const text = useTypedLineStore((state) => state.texts[key]) ?? target.text

  const normalizedText = normalizeLineText(text)
  const hasWords = isSpeakable(normalizedText)
  const take = findTake(draft.takes, normalizedText, draft.timeline.voice_id)
  const isUnchanged = take !== undefined && normalizedText === target.text
  const buildLine = (): LineInput => ({
    id: target.id ?? createUuid(),
    segment_id: target.segment_id,
    text: normalizedText,
  })
  const closeForm = () => {
    clearTypedText(key)
    onClose?.()
  }

  return {
    text,
    setText: (typedText) => setTypedText(key, typedText),
    error: normalizedText && !hasWords ? t('line.noWords') : undefined,
    isNewLine: target.id === undefined,
    canSubmit: hasWords && !isUnchanged,
    creditAmount: take && !isUnchanged ? 0 : prices.revoice_credits,
    revoice: () => {
      const line = buildLine()
      requestRevoice(draft.ad, line)
      closeForm()
      onRevoice(line)
    },
    saveUnvoiced: () => {
      const line = buildLine()
      draft.applyEdit((timeline) => {
        const result = updateLineOverlays(
          writeLine(timeline, line),
          line,
          target.text
        )
        return fitSegmentsToLine(result, draft.context, line.id)
      })
      closeForm()
    },
    cancel: closeForm,
  }
}
