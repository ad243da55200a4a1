import { FlashList } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import Search from 'lucide-react-native/icons/search'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { requestNextPage } from '@/api/pagination'
import { useConfig } from '@/api/useConfig'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { Spinner } from '@/components/Spinner'
import { TextField } from '@/components/TextField'
import { spacing } from '@/components/theme'
import { type SavedProduct, useSavedProducts } from '../hooks/useSavedProducts'
import { SavedProductOption } from './SavedProductOption'

type ProductSearchProps = {
  onSelect: (product: SavedProduct) => void
  /** Lists only products with clips, archived ones included. */
  hasClips?: true
  /** Returns a control for the end of a product's row. */
  renderAction?: (product: SavedProduct) => ReactNode
  /** When defined, the field takes the focus and has a Cancel button. */
  onCancel?: () => void
}

/** A search field above the saved products that match it. It fills its parent. */
export function ProductSearch({
  onSelect,
  hasClips,
  renderAction,
  onCancel,
}: ProductSearchProps) {
  const { t } = useTranslation(['products', 'common'])
  const { limits } = useConfig()
  const [search, setSearch] = useState('')
  const { products, query } = useSavedProducts({
    search: search.trim(),
    has_clips: hasClips,
  })

  return (
    <>
      <View style={[styles.row, styles.searchRow]}>
        <TextField
          label={t('search.label')}
          isLabelHidden
          icon={Search}
          placeholder={t('search.label')}
          maxLength={limits.product_name_max_length}
          autoFocus={onCancel !== undefined}
          autoCorrect={false}
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
          containerStyle={styles.fill}
        />
        {onCancel && (
          <Button
            label={t('common:cancel')}
            variant="text"
            size="small"
            onPress={onCancel}
            style={styles.cancelButton}
          />
        )}
      </View>
      <FlashList
        data={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item: product }) => (
          <View style={styles.row}>
            <SavedProductOption
              product={product}
              onSelect={onSelect}
              style={styles.fill}
            />
            {renderAction?.(product)}
          </View>
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => requestNextPage(query)}
        ListEmptyComponent={
          <View style={styles.fallback}>
            <SearchFallback query={query} />
          </View>
        }
      />
    </>
  )
}

function SearchFallback({ query }: { query: UseInfiniteQueryResult<unknown> }) {
  const { t } = useTranslation('products')
  if (query.isFetching) {
    return <Spinner size={28} />
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />
  }
  return (
    <EmptyState
      illustration="search"
      title={t('search.empty.title')}
      message={t(
        query.isPaused ? 'search.empty.offlineMessage' : 'search.empty.message'
      )}
    />
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  searchRow: { paddingVertical: spacing.xs },
  cancelButton: { paddingHorizontal: 0, marginLeft: spacing.xs },
  fallback: { alignItems: 'center', padding: spacing.lg },
})
