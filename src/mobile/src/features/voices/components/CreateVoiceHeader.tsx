import { useTranslation } from 'react-i18next'
import { ScreenHeader } from '@/components/ScreenHeader'

export function CreateVoiceHeader() {
  const { t } = useTranslation('voices')
  return <ScreenHeader title={t('createMyVoice')} leading="close" />
}
