import { FlashList } from '@shopify/flash-list'
import Archive from 'lucide-react-native/icons/archive'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { requestNextPage } from '@/api/pagination'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Sheet } from '@/components/Sheet'
import { Spinner } from '@/components/Spinner'
import { TextField } from '@/components/TextField'
import { spacing } from '@/components/theme'
import { type SavedProduct, useSavedProducts } from '../hooks/useSavedProducts'
import { SavedProductOption } from './SavedProductOption'

const WINDOW_HEIGHT_RATIO = 0.5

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
  const { limits } = useConfig()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO
  const [search, setSearch] = useState('')
  const { products, query } = useSavedProducts(search.trim())

  function renderProduct({ item: product }: { item: SavedProduct }) {
    return (
      <View style={styles.row}>
        <SavedProductOption
          product={product}
          onSelect={onSelect}
          style={styles.option}
        />
        {product.record && (
          <IconButton
            icon={Archive}
            variant="tonal"
            label={t('archive.action', { name: product.values.name })}
            onPress={() => onArchive(product)}
          />
        )}
      </View>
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
      <TextField
        label={t('saved.search')}
        isLabelHidden
        icon={Search}
        placeholder={t('saved.search')}
        maxLength={limits.product_name_max_length}
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChangeText={setSearch}
        containerStyle={styles.search}
      />
      <View style={[styles.list, { height }]}>
        <FlashList
          data={products}
          keyExtractor={(product) => product.id}
          renderItem={renderProduct}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => requestNextPage(query)}
          ListEmptyComponent={
            <View style={styles.empty}>
              {query.isFetching ? (
                <Spinner />
              ) : (
                <AppText color="textSecondary">{t('saved.noMatches')}</AppText>
              )}
            </View>
          }
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  option: { flex: 1 },
  empty: { alignItems: 'center', padding: spacing.xl },
})
