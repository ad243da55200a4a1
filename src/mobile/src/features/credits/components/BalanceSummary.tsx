import Zap from 'lucide-react-native/icons/zap'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { radius, spacing } from '@/components/theme'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useColors } from '@/components/useColors'
import { computeAdCredits } from '@/features/create/utils/estimate'
import { BalancePulse } from './BalancePulse'

const EXAMPLE_LENGTH_SEC = 30

export function BalanceSummary({ balance }: { balance: number }) {
  const { t } = useTranslation(['credits', 'common'])
  const colors = useColors()
  const { prices } = useConfig()
  const displayedBalance = useAnimatedNumber(balance)
  const adCredits = computeAdCredits(prices, EXAMPLE_LENGTH_SEC, false)
  const adCount = Math.floor(balance / adCredits)

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          aria-label={t('common:balance', { count: balance })}
          variant="display"
          isTabular
        >
          {displayedBalance}
        </AppText>
        <AppText color="textSecondary">
          {adCount > 0
            ? t('balance.adCount', {
                count: adCount,
                seconds: EXAMPLE_LENGTH_SEC,
              })
            : t('balance.unit', { count: balance })}
        </AppText>
      </View>
      <BalancePulse
        balance={balance}
        style={[styles.icon, { backgroundColor: colors.accent }]}
      >
        <Zap size={24} color={colors.onAccent} fill={colors.onAccent} />
      </BalancePulse>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  icon: { padding: spacing.lg, borderRadius: radius.pill },
})
