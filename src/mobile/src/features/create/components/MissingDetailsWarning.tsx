import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDraft, useDraftOptions } from '../draftStore'

const MAX_LENGTH_WITHOUT_DETAILS_SEC = 30

/** Warns that a name and a price alone cannot fill a long voiceover. */
export function MissingDetailsWarning() {
  const { t } = useTranslation('create')
  const navigation = useAppNavigation()
  const seconds = useDraftOptions().targetLengthSec
  const { description, key_points } = useDraft((draft) => draft.productValues)
  const hasDetails = [description, ...key_points].some((text) => text.trim())
  if (hasDetails || seconds <= MAX_LENGTH_WITHOUT_DETAILS_SEC) {
    return null
  }
  return (
    <Banner
      message={t('warnings.missingDetails', { seconds })}
      action={{
        label: t('warnings.addDetails'),
        onPress: () => navigation.popTo('CreateProduct'),
      }}
    />
  )
}
