import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { ProductFilter } from '@/features/products/components/ProductFilter'
import { useClips } from '../hooks/useClips'
import { ClipGrid, type ClipGridProps } from './ClipGrid'

type ClipPickerProps = Omit<ClipGridProps, 'query' | 'emptyState'> & {
  initialProductId?: string
  /** Offered when there are no clips. */
  emptyAction?: ReactNode
}

/** The clip library with a product filter. It fills its parent. */
export function ClipPicker({
  initialProductId,
  emptyAction,
  ...gridProps
}: ClipPickerProps) {
  const { t } = useTranslation('clips')
  const [productId, setProductId] = useState(initialProductId)
  const query = useClips(productId)
  return (
    <View style={styles.container}>
      <ProductFilter productId={productId} onChange={setProductId} />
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
