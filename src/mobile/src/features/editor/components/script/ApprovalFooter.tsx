import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { getErrorCode, getErrorMessage } from '@/api/errorMessages'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { useTypedLineStore } from '../../drafts/typedLineStore'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useAdRender } from '../../hooks/useAdRender'
import { useApproveScript } from '../../hooks/useApproveScript'
import type { ReviewQueue } from '../../hooks/useReviewQueue'
import { IssueBanner } from '../IssueBanner'

type ApprovalFooterProps = {
  draft: AdDraft
  queue: ReviewQueue
  onOpenEditor: () => void
}

/** The Approve button, under whatever keeps it disabled. */
export function ApprovalFooter({
  draft,
  queue,
  onOpenEditor,
}: ApprovalFooterProps) {
  const { t } = useTranslation('editor', { keyPrefix: 'review' })
  const { ad, timeline } = draft
  const render = useAdRender(draft)
  const approval = useApproveScript(ad, render)
  const hasUnsubmittedText = useTypedLineStore(({ texts }) =>
    timeline.voice_lines.some(({ id, text }) => (texts[id] ?? text) !== text)
  )
  const isRenderBlocked = render.hasUnrenderedEdits && !render.canRender
  const approveLabel = t(queue.hasNextScript ? 'approveAndNext' : 'approve')

  return (
    <>
      {isRenderBlocked && (
        <IssueBanner draft={draft} onReplaceClip={onOpenEditor} />
      )}
      {approval.error && (
        <Banner
          tone="error"
          message={t('approvalFailed', {
            reason: getErrorMessage(approval.error),
          })}
          errorCode={getErrorCode(approval.error)}
        />
      )}
      {hasUnsubmittedText && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('finishEditing')}
        </AppText>
      )}
      <Button
        requiresNetwork
        label={ad.script_approved ? t('continue') : approveLabel}
        icon={Check}
        isDisabled={hasUnsubmittedText || isRenderBlocked}
        isLoading={approval.isPending}
        onPress={() =>
          approval.mutate(undefined, { onSuccess: queue.openNextScreen })
        }
      />
    </>
  )
}
