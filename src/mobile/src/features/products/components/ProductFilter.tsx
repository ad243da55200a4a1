import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { requestNextPage } from '@/api/pagination'
import { Chip } from '@/components/Chip'
import { spacing } from '@/components/theme'
import { useProducts } from '../hooks/useProducts'

type ProductFilterProps = {
  /** Undefined selects all products. */
  productId: string | undefined
  onChange: (productId: string | undefined) => void
}

/** A row of the products that have clips. Renders nothing when there are none. */
export function ProductFilter({ productId, onChange }: ProductFilterProps) {
  const { t } = useTranslation('products')
  const query = useProducts({ has_clips: true })
  const products = query.data
  if (products?.length === 0) {
    return null
  }
  return (
    <View role="radiogroup" aria-label={t('filter.label')}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={[{ id: undefined, name: t('filter.all') }, ...(products ?? [])]}
        keyExtractor={({ id }) => id ?? 'all'}
        renderItem={({ item }) => (
          <View style={styles.option}>
            <Chip
              label={item.name}
              isSelected={item.id === productId}
              onPress={() => onChange(item.id)}
            />
          </View>
        )}
        onEndReached={() => requestNextPage(query)}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: { maxWidth: 200 },
})
