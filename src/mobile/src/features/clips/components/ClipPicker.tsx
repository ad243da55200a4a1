import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { useHardwareBack } from '@/components/useHardwareBack'
import {
  type FilterProduct,
  ProductFilter,
} from '@/features/products/components/ProductFilter'
import { ProductSearch } from '@/features/products/components/ProductSearch'
import type { SavedProduct } from '@/features/products/hooks/useSavedProducts'
import { useClips } from '../hooks/useClips'
import { ClipGrid, type ClipGridProps } from './ClipGrid'

type ClipPickerProps = Omit<ClipGridProps, 'query' | 'emptyState'> & {
  initialProduct?: FilterProduct
  /** Offered when there are no clips. */
  emptyAction?: ReactNode
}

/** The clip library with a product filter. It fills its parent. */
export function ClipPicker({
  initialProduct,
  emptyAction,
  ...gridProps
}: ClipPickerProps) {
  const { t } = useTranslation('clips')
  const [productId, setProductId] = useState(initialProduct?.id)
  const [pinnedProduct, setPinnedProduct] = useState(initialProduct)
  const [isSearching, setIsSearching] = useState(false)
  const query = useClips(productId)
  const stopSearching = () => setIsSearching(false)
  useHardwareBack(isSearching, stopSearching)

  // The product's clips have been deleted, or its ads reuse other products' clips.
  if (productId && query.data?.length === 0 && query.fetchStatus === 'idle') {
    setProductId(undefined)
    setPinnedProduct(undefined)
  }

  function selectSearchResult({ id, values }: SavedProduct): void {
    setProductId(id)
    setPinnedProduct({ id, name: values.name })
    stopSearching()
  }

  if (isSearching) {
    return (
      <ProductSearch
        hasClips
        onSelect={selectSearchResult}
        onCancel={stopSearching}
      />
    )
  }
  return (
    <View style={styles.container}>
      <ProductFilter
        productId={productId}
        pinnedProduct={pinnedProduct}
        onChange={setProductId}
        onSearch={() => setIsSearching(true)}
      />
      <ClipGrid
        {...gridProps}
        key={productId}
        query={query}
        emptyState={
          <EmptyState
            illustration="clips"
            title={t('empty.title')}
            message={t('empty.message')}
          >
            {emptyAction}
          </EmptyState>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
})
