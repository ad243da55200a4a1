import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/Badge'
import { ListRow } from '@/components/ListRow'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useServices } from '@/services/ServicesContext'

/** The system asks once; after that only its settings change the permission. */
export function NotificationRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' })
  const { permissions } = useServices()
  const { status, isGranted, isDenied, requestAccess } =
    usePermission('notifications')
  return (
    <ListRow
      title={t('title')}
      description={t(isDenied ? 'denied' : 'purpose')}
      icon={isDenied ? BellOff : Bell}
      trailing={
        status && (
          <Badge
            label={t(isGranted ? 'on' : 'off')}
            tone={isGranted ? 'accent' : 'neutral'}
          />
        )
      }
      onPress={
        status === 'undetermined' ? requestAccess : permissions.openSettings
      }
    />
  )
}
