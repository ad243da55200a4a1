import FileText from 'lucide-react-native/icons/file-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'

/** Returns the terms and privacy links that the operator has configured. */
export function useLegalLinks() {
  const { t } = useTranslation('settings')
  const config = useConfig()
  const links = [
    { title: t('about.terms'), icon: FileText, url: config.terms_url },
    { title: t('about.privacy'), icon: ShieldCheck, url: config.privacy_url },
  ]
  return links.flatMap(({ url, ...link }) => (url ? [{ ...link, url }] : []))
}
