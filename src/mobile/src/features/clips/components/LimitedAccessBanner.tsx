import Images from 'lucide-react-native/icons/images'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '@/components/Banner'
import { spacing } from '@/components/theme'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useServices } from '@/services/ServicesContext'

/** Renders nothing unless the app may read only a part of the photo library. */
export function LimitedAccessBanner() {
  const { t } = useTranslation('clips')
  const { photoLibrary } = useServices()
  const { isLimited } = usePermission('photoLibrary')
  if (!isLimited) {
    return null
  }
  return (
    <Banner
      tone="info"
      icon={Images}
      message={t('limitedAccess.message')}
      action={{
        label: t('limitedAccess.action'),
        onPress: () => void photoLibrary.selectMoreAssets(),
      }}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
})
