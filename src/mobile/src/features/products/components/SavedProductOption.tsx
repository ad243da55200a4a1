import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { AppText } from '@/components/AppText'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import type { SavedProduct } from '../hooks/useSavedProducts'
import { ProductImage } from './ProductImage'

type SavedProductOptionProps = {
  product: SavedProduct
  onSelect: (product: SavedProduct) => void
  style?: StyleProp<ViewStyle>
}

export function SavedProductOption({
  product,
  onSelect,
  style,
}: SavedProductOptionProps) {
  const { t } = useTranslation('clips')
  const { values, record, image } = product
  const details = [
    values.price_text,
    t('clipCount', { count: record?.clip_count ?? 0 }),
  ]
  return (
    <Touchable onPress={() => onSelect(product)} style={[styles.row, style]}>
      <ProductImage image={image} style={styles.image} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {values.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  image: { width: 44, height: 44, borderRadius: radius.thumbnail },
  text: { flexShrink: 1 },
})
