import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { spacing } from '@/components/theme'
import { ArchiveProductSheet } from '@/features/products/components/ArchiveProductSheet'
import { RecentProducts } from '@/features/products/components/RecentProducts'
import { SavedProductsSheet } from '@/features/products/components/SavedProductsSheet'
import {
  type SavedProduct,
  useSavedProducts,
} from '@/features/products/hooks/useSavedProducts'
import { cacheProduct } from '@/features/products/productCache'
import { useServices } from '@/services/ServicesContext'
import { setDraftProduct } from '../draftActions'
import { getDraft, useDraft } from '../draftStore'
import { hasUnsavedProductText } from '../utils/draftStatus'

type SheetName = 'products' | 'archive' | 'discard'

/** Switches the draft to a saved product or a new one, and archives products. */
export function ProductChooser({ isCollapsed }: { isCollapsed: boolean }) {
  const { t } = useTranslation('products')
  const { files } = useServices()
  const productId = useDraft((draft) => draft.productId)
  const isLookedUp = useDraft((draft) => draft.page !== null)
  const { products } = useSavedProducts()
  const [sheetName, setSheetName] = useState<SheetName | null>(null)
  // The product that the archive or discard sheet asks about.
  const [target, setTarget] = useState<SavedProduct | null>(null)
  const otherProducts = products.filter(({ id }) => id !== productId)
  // After a lookup, the link field is the way to a new product.
  const hasAlternatives = otherProducts.length > 0 || !isLookedUp

  function openConfirmation(
    name: SheetName,
    product: SavedProduct | null
  ): void {
    setTarget(product)
    setSheetName(name)
  }

  function switchProduct(product: SavedProduct | null): void {
    if (product?.record) {
      cacheProduct(product.record)
    }
    setDraftProduct(files, product)
    setSheetName(null)
  }

  function requestSwitch(product: SavedProduct | null): void {
    if (hasUnsavedProductText(getDraft())) {
      openConfirmation('discard', product)
    } else {
      switchProduct(product)
    }
  }

  function deselectProduct(archivedProductId: string): void {
    if (archivedProductId === productId) {
      setDraftProduct(files, null)
    }
  }

  return (
    <>
      {isCollapsed && hasAlternatives && (
        <Button
          label={t('saved.change')}
          icon={ChevronsUpDown}
          variant="text"
          size="small"
          onPress={() => setSheetName('products')}
          style={styles.changeButton}
        />
      )}
      {!isCollapsed && otherProducts.length > 0 && (
        <RecentProducts
          products={otherProducts}
          onSelect={requestSwitch}
          onSeeAll={() => setSheetName('products')}
        />
      )}
      <SavedProductsSheet
        isVisible={sheetName === 'products'}
        onSelect={requestSwitch}
        onArchive={(product) => openConfirmation('archive', product)}
        onClose={() => setSheetName(null)}
      />
      {target && (
        <ArchiveProductSheet
          key={target.id}
          product={target}
          isVisible={sheetName === 'archive'}
          onArchived={deselectProduct}
          onClose={() => setSheetName('products')}
        />
      )}
      <ConfirmSheet
        isVisible={sheetName === 'discard'}
        title={t('saved.discard.title')}
        message={t('saved.discard.message')}
        confirmLabel={t('saved.discard.confirm')}
        onConfirm={() => switchProduct(target)}
        onClose={() => setSheetName(null)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  changeButton: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    paddingHorizontal: 0,
  },
})
