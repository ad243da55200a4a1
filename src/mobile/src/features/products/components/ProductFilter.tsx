import { uniqBy } from 'es-toolkit'
import Search from 'lucide-react-native/icons/search'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { Product } from '@/api/generated/model'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import { FILMED_PRODUCTS_FILTER, useProducts } from '../hooks/useProducts'

const MAX_PRODUCT_COUNT = 8

export type FilterProduct = Pick<Product, 'id' | 'name'>

type ProductFilterProps = {
  /** Undefined selects all products. */
  productId: string | undefined
  /** Is listed first, even if it is not a recent product. */
  pinnedProduct: FilterProduct | undefined
  onChange: (productId: string | undefined) => void
  onSearch: () => void
}

/** The recent products that have clips. Renders nothing without a choice. */
export function ProductFilter({
  productId,
  pinnedProduct,
  onChange,
  onSearch,
}: ProductFilterProps) {
  const { t } = useTranslation('products')
  const { data } = useProducts(FILMED_PRODUCTS_FILTER)
  const recentProducts = data?.slice(0, MAX_PRODUCT_COUNT) ?? []
  const products = pinnedProduct
    ? uniqBy([pinnedProduct, ...recentProducts], ({ id }) => id)
    : recentProducts
  if (productId === undefined && products.length <= 1) {
    return null
  }

  return (
    <View style={styles.row}>
      <IconButton icon={Search} label={t('search.label')} onPress={onSearch} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label={t('filter.label')}
          style={styles.options}
        >
          <Chip
            label={t('filter.all')}
            isSelected={productId === undefined}
            onPress={() => onChange(undefined)}
          />
          {products.map(({ id, name }) => (
            <View key={id} style={styles.option}>
              <Chip
                label={name}
                isSelected={id === productId}
                onPress={() => onChange(id)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.lg },
  option: { maxWidth: 200 },
})
