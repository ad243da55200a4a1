import Zap from 'lucide-react-native/icons/zap'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useAnimatedNumber } from '@/components/useAnimatedNumber'
import { useColors } from '@/components/useColors'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDeferredBalance } from '../hooks/useDeferredBalance'
import { BalancePulse } from './BalancePulse'

export function BalanceButton() {
  const { t } = useTranslation()
  const colors = useColors()
  const navigation = useAppNavigation()
  const balance = useAccount().credit_balance
  const deferredBalance = useDeferredBalance(balance)
  const displayedBalance = useAnimatedNumber(deferredBalance)
  return (
    <Touchable
      aria-label={t('balance', { count: balance })}
      onPress={() => navigation.navigate('Store')}
      style={styles.target}
    >
      <BalancePulse
        balance={deferredBalance}
        style={[styles.pill, { backgroundColor: colors.accent }]}
      >
        <Zap size={14} color={colors.onAccent} fill={colors.onAccent} />
        <AppText
          variant="bodyStrong"
          color="onAccent"
          isTabular
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {displayedBalance}
        </AppText>
      </BalancePulse>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
})
