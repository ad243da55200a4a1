import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { Banner } from './Banner'

type OfflineBannerProps = { message?: string; style?: StyleProp<ViewStyle> }

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message, style }: OfflineBannerProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (isOnline) {
    return null
  }
  return (
    <Banner icon={WifiOff} message={message ?? t('offline')} style={style} />
  )
}
