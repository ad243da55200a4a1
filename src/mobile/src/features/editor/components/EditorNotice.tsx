import { useTranslation } from 'react-i18next'
import { hasErrorCode, NETWORK_ERROR_CODE } from '@/api/ApiError'
import { useIsOnline } from '@/api/connectivity'
import { Banner } from '@/components/Banner'
import { ErrorBanner } from '@/components/ErrorBanner'
import { OfflineBanner } from '@/components/OfflineBanner'
import { CONFLICT_ERROR_CODE } from '../drafts/saveDraft'
import type { AdDraft } from '../hooks/useAdDraft'
import type { AdRender } from '../hooks/useAdRender'
import type { Playback } from '../hooks/usePlayback'
import { useSegmentIndex } from '../hooks/useSegmentIndex'
import { IssueBanner } from './IssueBanner'

type EditorNoticeProps = {
  draft: AdDraft
  playback: Playback
  render: AdRender
  onReplaceClip: (segmentId: string) => void
}

/** Shows the one message that most needs the seller's attention, if any. */
export function EditorNotice({
  draft,
  playback,
  render,
  onReplaceClip,
}: EditorNoticeProps) {
  const { t } = useTranslation('editor')
  const isOnline = useIsOnline()
  const segmentIndex = useSegmentIndex(playback, draft.schedule)
  const { saveErrorCode, ad } = draft

  if (draft.issues.length > 0) {
    return (
      <IssueBanner
        draft={draft}
        protectedSegmentId={draft.timeline.segments[segmentIndex].id}
        onReplaceClip={onReplaceClip}
      />
    )
  }
  if (!isOnline) {
    return <OfflineBanner message={t('offline')} />
  }
  if (saveErrorCode && saveErrorCode !== NETWORK_ERROR_CODE) {
    return <Banner message={t('saveFailed')} errorCode={saveErrorCode} />
  }
  if (!render.hasUnrenderedEdits) {
    return null
  }
  if (render.error && !hasErrorCode(render.error, CONFLICT_ERROR_CODE)) {
    return <ErrorBanner error={render.error} />
  }
  if (ad.error_code && draft.baseVersion === draft.renderRequestVersion) {
    return (
      <Banner
        tone="error"
        message={t('render.failed')}
        errorCode={ad.error_code}
      />
    )
  }
  return null
}
