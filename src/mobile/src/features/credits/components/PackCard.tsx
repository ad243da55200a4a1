import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { Spinner } from '@/components/Spinner'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import type { Offer } from '../hooks/useOffers'

export type OfferCardProps = {
  offer: Offer
  isPurchasing: boolean
  isDisabled: boolean
  onPress: () => void
}

export function PackCard({
  offer,
  isPurchasing,
  isDisabled,
  onPress,
}: OfferCardProps) {
  const { t } = useTranslation('credits')
  const colors = useColors()
  const count = offer.credit_amount
  return (
    <Touchable
      aria-label={t('packs.buy', { count, price: offer.priceText })}
      aria-busy={isPurchasing}
      disabled={isDisabled || isPurchasing}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Card isSelected={isPurchasing} style={styles.card}>
        <AppText
          variant="title"
          isTabular
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {count}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('balance.unit', { count })}
        </AppText>
        <View
          style={[styles.price, { backgroundColor: colors.surfaceVariant }]}
        >
          {isPurchasing ? (
            <Spinner size={16} />
          ) : (
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {offer.priceText}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  disabled: { opacity: 0.45 },
  card: { alignItems: 'center', padding: 6, paddingTop: spacing.md },
  price: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    marginTop: spacing.sm,
    borderRadius: radius.thumbnail,
  },
})
