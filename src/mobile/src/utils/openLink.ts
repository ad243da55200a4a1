import { Linking } from 'react-native'
import { showToast } from '@/components/toast'
import { i18n } from '@/i18n'

/** Opens `url` outside the app. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast(i18n.t('linkFailed', { ns: 'settings' }), 'error')
  )
}
