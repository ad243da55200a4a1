import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/theme'
import { LimitedAccessBanner } from '@/features/clips/components/LimitedAccessBanner'
import { MediaGrid } from '@/features/clips/components/MediaGrid'
import { MediaTile } from '@/features/clips/components/MediaTile'
import { useLibraryAssets } from '@/features/clips/hooks/useLibraryAssets'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { AssetThumbnail } from '@/features/uploads/components/AssetThumbnail'
import { useServices } from '@/services/ServicesContext'
import type { LibraryAsset } from '@/services/types'

const WINDOW_HEIGHT_RATIO = 0.6

type PhotoPickerSheetProps = {
  isVisible: boolean
  onSelect: (photo: LibraryAsset) => void
  onClose: () => void
}

export function PhotoPickerSheet({
  isVisible,
  onSelect,
  onClose,
}: PhotoPickerSheetProps) {
  const { t } = useTranslation('products')
  const { photoLibrary } = useServices()
  const { isGranted } = usePermission('photoLibrary')
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO
  const query = useLibraryAssets(
    'photos',
    photoLibrary.listPhotos,
    isVisible && isGranted
  )

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('image.choose')}
      isScrollable={false}
    >
      <PermissionBanner permission="photoLibrary" style={styles.banner} />
      <LimitedAccessBanner />
      {isGranted && (
        <View style={{ height }}>
          <MediaGrid
            query={query}
            data={query.data}
            keyExtractor={(photo) => photo.id}
            renderItem={({ item: photo }) => (
              <MediaTile
                name={photo.fileName ?? t('fields.image')}
                onPress={() => onSelect(photo)}
              >
                <AssetThumbnail asset={photo} style={StyleSheet.absoluteFill} />
              </MediaTile>
            )}
            emptyState={
              <EmptyState
                illustration="photoLibrary"
                title={t('image.empty.title')}
                message={t('image.empty.message')}
              >
                <Button
                  label={t('image.empty.action')}
                  variant="secondary"
                  size="small"
                  onPress={onClose}
                />
              </EmptyState>
            }
          />
        </View>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg },
})
