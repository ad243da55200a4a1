import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { Banner } from '@/components/Banner'
import { useServices } from '@/services/ServicesContext'
import { usePermission } from '../hooks/usePermission'
import type { Permission } from '../utils/permissionStatus'

type PermissionBannerProps = {
  permission: Permission
  style?: StyleProp<ViewStyle>
}

/** Renders nothing unless `permission` is denied. */
export function PermissionBanner({ permission, style }: PermissionBannerProps) {
  const { t } = useTranslation('permissions')
  const { permissions } = useServices()
  const { isDenied } = usePermission(permission)
  if (!isDenied) {
    return null
  }
  return (
    <Banner
      icon={Lock}
      message={t(`denied.${permission}`)}
      action={{
        label: t('openSettings'),
        onPress: () => void permissions.openSettings(),
      }}
      style={style}
    />
  )
}
