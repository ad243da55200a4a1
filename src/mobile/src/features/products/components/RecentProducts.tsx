import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { spacing } from '@/components/theme'
import type { SavedProduct } from '../hooks/useSavedProducts'
import { SavedProductOption } from './SavedProductOption'

const MAX_PRODUCT_COUNT = 8

type RecentProductsProps = {
  products: SavedProduct[]
  onSelect: (product: SavedProduct) => void
  onSeeAll: () => void
}

export function RecentProducts({
  products,
  onSelect,
  onSeeAll,
}: RecentProductsProps) {
  const { t } = useTranslation('products')
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <AppText variant="secondary" color="textSecondary" style={styles.title}>
          {t('saved.recent')}
        </AppText>
        <Button
          label={t('saved.seeAll')}
          variant="text"
          size="small"
          onPress={onSeeAll}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      >
        {products.slice(0, MAX_PRODUCT_COUNT).map((product) => (
          <Card key={product.id} style={styles.card}>
            <SavedProductOption
              product={product}
              onSelect={onSelect}
              style={styles.option}
            />
          </Card>
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { maxWidth: 250, padding: 0 },
  option: { paddingLeft: spacing.sm, paddingRight: spacing.lg },
})
