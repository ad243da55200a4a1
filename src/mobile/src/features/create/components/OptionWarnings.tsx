import Languages from 'lucide-react-native/icons/languages'
import { useTranslation } from 'react-i18next'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { Banner } from '@/components/Banner'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatSeconds } from '@/utils/formatTime'
import { setSubmission, updateOptions } from '../draftActions'
import { useDraft, useDraftOptions } from '../draftStore'
import { useDraftProduct } from '../hooks/useDraftProduct'
import type { FootageIssue } from '../utils/checkFootage'
import { ProductErrorBanner } from './ProductErrorBanner'

/** What would stop the ads or make them worse, shown before any charge. */
export function OptionWarnings({
  footageIssue,
}: {
  footageIssue: FootageIssue | null
}) {
  const { t } = useTranslation(['create', 'common'])
  const submission = useDraft((draft) => draft.submission)
  const nonEnglishFields = useDraftProduct().record?.non_english_fields ?? []
  const fieldNames = nonEnglishFields.map((field) =>
    t(`warnings.fields.${field}`)
  )

  return (
    <>
      {submission.status === 'failed' && (
        <Banner
          tone="error"
          message={t('options.failed', {
            reason:
              submission.errorCode === 'insufficient_credits'
                ? t('options.insufficientCredits')
                : getErrorCodeMessage(submission.errorCode),
          })}
          errorCode={submission.errorCode}
          action={{
            label: t('common:dismiss'),
            onPress: () => setSubmission({ status: 'idle' }),
          }}
        />
      )}
      <ProductErrorBanner />
      {footageIssue && <FootageWarning issue={footageIssue} />}
      {fieldNames.length > 0 && (
        <Banner
          icon={Languages}
          message={t('warnings.nonEnglish', { fields: fieldNames.join(', ') })}
        />
      )}
    </>
  )
}

function FootageWarning({ issue }: { issue: FootageIssue }) {
  const { t } = useTranslation('create')
  const navigation = useAppNavigation()
  const seconds = useDraftOptions().targetLengthSec
  const openFootage = () => navigation.popTo('CreateFootage')

  switch (issue.type) {
    case 'unusable':
      return (
        <Banner
          tone="error"
          message={t('warnings.unusableClips')}
          action={{ label: t('warnings.fixClips'), onPress: openFootage }}
        />
      )
    case 'talkingTooLong': {
      const { fittingLengthSec: targetLengthSec } = issue
      return (
        <Banner
          tone="error"
          message={t('warnings.talking', {
            seconds,
            duration: formatSeconds(issue.durationMs),
            maxDuration: formatSeconds(issue.maxDurationMs),
          })}
          action={
            targetLengthSec
              ? {
                  label: t('warnings.useLength', { seconds: targetLengthSec }),
                  onPress: () => updateOptions({ targetLengthSec }),
                }
              : { label: t('warnings.trimClips'), onPress: openFootage }
          }
        />
      )
    }
    case 'short':
      return (
        <Banner
          message={t('warnings.shortFootage', {
            seconds,
            duration: formatSeconds(issue.durationMs),
          })}
          action={{ label: t('warnings.addClips'), onPress: openFootage }}
        />
      )
  }
}
