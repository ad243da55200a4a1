import { useQueries } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/api/ApiError'
import { getGetClipQueryOptions } from '@/api/generated/endpoints'
import type { Clip } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { useUnsentLabels } from '@/features/clips/clipLabelStore'
import { useUploads } from '@/features/uploads/uploadStore'
import { useDraft } from '../draftStore'
import type { FootageItem } from '../utils/footage'
import { fitTrimRange } from '../utils/trimRange'

const INGEST_POLL_INTERVAL_MS = 1500
const PREVIEW_POLL_INTERVAL_MS = 5000

function getPollInterval(
  clip: Clip | undefined,
  error: unknown
): number | false {
  if (hasErrorCode(error, 'not_found')) {
    return false
  }
  if (clip?.ingest_state === 'pending') {
    return INGEST_POLL_INTERVAL_MS
  }
  const isPreviewPending = clip?.ingest_state === 'ready' && !clip.preview_url
  return isPreviewPending ? PREVIEW_POLL_INTERVAL_MS : false
}

function getClipErrorCode(
  clip: Clip | undefined,
  error: unknown
): string | null {
  if (hasErrorCode(error, 'not_found')) {
    return error.code
  }
  return clip?.ingest_state === 'failed' ? 'not_video' : null
}

/** Returns the draft's clips, and polls those that the server is processing. */
export function useFootage(): FootageItem[] {
  const { t } = useTranslation('create')
  const minDurationMs = useConfig().limits.segment_min_duration_ms
  const selections = useDraft((draft) => draft.clips)
  const unsentLabels = useUnsentLabels()
  const uploads = new Map(useUploads().map((upload) => [upload.clipId, upload]))
  const queries = useQueries({
    queries: selections.map(({ clipId }) =>
      getGetClipQueryOptions(clipId, {
        query: {
          enabled: !uploads.has(clipId),
          refetchInterval: ({ state }) =>
            getPollInterval(state.data, state.error),
        },
      })
    ),
  })

  return selections.map((selection, index) => {
    const { data: clip, error } = queries[index]
    const upload = uploads.get(selection.clipId)
    const label = unsentLabels[selection.clipId] ?? (clip ?? upload)?.label
    const durationMs = clip?.duration_ms ?? upload?.durationMs
    const bounds = durationMs ? { durationMs, minDurationMs } : null
    return {
      selection,
      label: label ?? '',
      name: label || t('footage.clipName', { number: index + 1 }),
      upload,
      clip,
      trim: bounds && { ...bounds, ...fitTrimRange(selection, bounds) },
      errorCode: upload ? upload.errorCode : getClipErrorCode(clip, error),
    }
  })
}
