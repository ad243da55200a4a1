import ImagePlus from 'lucide-react-native/icons/image-plus'
import Images from 'lucide-react-native/icons/images'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getErrorMessage } from '@/api/errorMessages'
import { AppText } from '@/components/AppText'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { radius, spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { getAccountDirectory } from '@/features/auth/accountDirectories'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useServices } from '@/services/ServicesContext'
import type { LibraryAsset } from '@/services/types'
import type { ImageChange } from '../productEditStore'
import type { ProductImageSource } from '../productImage'
import { PhotoPickerSheet } from './PhotoPickerSheet'
import { ProductImage } from './ProductImage'

type ProductImageFieldProps = {
  image: ProductImageSource
  onChange: (image: ImageChange) => void
}

export function ProductImageField({ image, onChange }: ProductImageFieldProps) {
  const { t } = useTranslation(['products', 'common'])
  const colors = useColors()
  const { photoLibrary } = useServices()
  const permission = usePermission('photoLibrary')
  const [sheetName, setSheetName] = useState<'menu' | 'picker' | null>(null)
  const hasImage = image.type !== 'none'
  const closeSheet = () => setSheetName(null)

  async function openPicker(): Promise<void> {
    await permission.requestAccess()
    setSheetName('picker')
  }

  async function replaceImage(photo: LibraryAsset): Promise<void> {
    closeSheet()
    try {
      const directory = `${getAccountDirectory()}/product-images`
      const file = await photoLibrary.copyPhoto(photo, directory)
      onChange({ type: 'local', file })
    } catch (error) {
      showToast(getErrorMessage(error), 'error')
    }
  }

  function removeImage(): void {
    closeSheet()
    onChange({ type: 'none' })
  }

  return (
    <>
      <Touchable
        aria-label={t(hasImage ? 'image.change' : 'image.add')}
        onPress={hasImage ? () => setSheetName('menu') : openPicker}
      >
        {hasImage ? (
          <>
            <ProductImage image={image} style={styles.image} />
            <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
              <Pencil size={13} color={colors.onScrim} />
            </View>
          </>
        ) : (
          <View
            style={[
              styles.image,
              styles.placeholder,
              { backgroundColor: colors.surfaceVariant },
            ]}
          >
            <ImagePlus size={22} color={colors.text} />
            <AppText variant="secondaryStrong" align="center">
              {t('image.add')}
            </AppText>
          </View>
        )}
      </Touchable>
      <Sheet
        isVisible={sheetName === 'menu'}
        onClose={closeSheet}
        title={t('image.title')}
      >
        <View>
          <ListRow
            icon={Images}
            title={t('image.replace')}
            onPress={openPicker}
          />
          <ListRow
            icon={Trash}
            title={t('common:remove')}
            isDestructive
            onPress={removeImage}
          />
        </View>
      </Sheet>
      <PhotoPickerSheet
        isVisible={sheetName === 'picker'}
        onSelect={replaceImage}
        onClose={closeSheet}
      />
    </>
  )
}

const styles = StyleSheet.create({
  image: { width: 104, height: 112, borderRadius: radius.input },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 6,
    borderRadius: radius.pill,
  },
})
