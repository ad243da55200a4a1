import Archive from 'lucide-react-native/icons/archive'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Sheet } from '@/components/Sheet'
import type { SavedProduct } from '../hooks/useSavedProducts'
import { ProductSearch } from './ProductSearch'

const WINDOW_HEIGHT_RATIO = 0.58

type SavedProductsSheetProps = {
  isVisible: boolean
  /** Receives null for a new product. */
  onSelect: (product: SavedProduct | null) => void
  onArchive: (product: SavedProduct) => void
  onClose: () => void
}

export function SavedProductsSheet({
  isVisible,
  onSelect,
  onArchive,
  onClose,
}: SavedProductsSheetProps) {
  const { t } = useTranslation('products')
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO

  function renderArchiveButton(product: SavedProduct) {
    if (!product.record) {
      return null
    }
    return (
      <IconButton
        icon={Archive}
        variant="tonal"
        label={t('archive.action', { name: product.values.name })}
        onPress={() => onArchive(product)}
      />
    )
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('saved.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('saved.new')}
          icon={Plus}
          variant="secondary"
          onPress={() => onSelect(null)}
        />
      }
    >
      <View style={[styles.content, { height }]}>
        <ProductSearch onSelect={onSelect} renderAction={renderArchiveButton} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
})
