import Languages from 'lucide-react-native/icons/languages'
import { useTranslation } from 'react-i18next'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { Banner } from '@/components/Banner'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { setSubmission } from '../draftActions'
import { useDraft } from '../draftStore'
import { useDraftProduct } from '../hooks/useDraftProduct'
import { ProductErrorBanner } from './ProductErrorBanner'

/** Shows a refused Create and the product's problems. */
export function OptionWarnings() {
  const { t } = useTranslation(['create', 'common'])
  const navigation = useAppNavigation()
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
      {fieldNames.length > 0 && (
        <Banner
          icon={Languages}
          message={t('warnings.nonEnglish', { fields: fieldNames.join(', ') })}
          action={{
            label: t('warnings.editDetails'),
            onPress: () => navigation.popTo('CreateProduct'),
          }}
        />
      )}
    </>
  )
}
