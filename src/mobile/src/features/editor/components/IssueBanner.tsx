import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { showToast } from '@/components/toast'
import { formatSeconds } from '@/utils/formatTime'
import { fitLength } from '../edits/fitEdits'
import type { AdDraft } from '../hooks/useAdDraft'
import { findTimelineIssues } from '../timeline/issues'

type IssueBannerProps = {
  draft: AdDraft
  /** The segment that "Fit length" changes last. */
  protectedSegmentId?: string
  onReplaceClip: (segmentId: string) => void
}

/** Says what to change before the ad can be rendered. Renders nothing when it can. */
export function IssueBanner({
  draft,
  protectedSegmentId,
  onReplaceClip,
}: IssueBannerProps) {
  const { t } = useTranslation('editor')
  const { issues, timeline, context } = draft

  const segmentIssue = issues.find((issue) => 'segmentId' in issue)
  if (segmentIssue) {
    const index = timeline.segments.findIndex(
      ({ id }) => id === segmentIssue.segmentId
    )
    return (
      <Banner
        tone="error"
        message={t(`issues.${segmentIssue.code}`, { number: index + 1 })}
        action={{
          label: t('issues.replaceClip'),
          onPress: () => onReplaceClip(segmentIssue.segmentId),
        }}
      />
    )
  }

  // The last issue is the line that ends latest, when speech is cut off.
  const lengthIssue = issues.filter((issue) => 'excessMs' in issue).at(-1)
  // A pending line's length is an estimate, and its segment grows to fit the take.
  if (!lengthIssue || draft.pendingLineIds.length > 0) {
    return null
  }
  const applyFit = () => {
    const fittedTimeline = fitLength(timeline, context, protectedSegmentId)
    draft.applyEdit(() => fittedTimeline)
    const [remainingIssue] = findTimelineIssues(fittedTimeline, context)
    if (remainingIssue) {
      showToast(
        t(
          remainingIssue.code === 'ad_too_long'
            ? 'issues.cannotShrink'
            : 'issues.cannotGrow'
        ),
        'info'
      )
    }
  }
  return (
    <Banner
      message={t(`issues.${lengthIssue.code}`, {
        excess: formatSeconds(Math.ceil(lengthIssue.excessMs / 100) * 100),
      })}
      action={{ label: t('issues.fitLength'), onPress: applyFit }}
    />
  )
}
