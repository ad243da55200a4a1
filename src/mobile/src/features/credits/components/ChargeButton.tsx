import Zap from 'lucide-react-native/icons/zap'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/Button'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** A priced action. When the balance does not cover it, it opens the Store. */
export function ChargeButton(props: ButtonProps & { creditAmount: number }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const balance = useAccount().credit_balance
  if (props.isLoading || props.creditAmount <= balance) {
    return <Button {...props} requiresNetwork />
  }
  return (
    <Button
      {...props}
      label={t('getCredits')}
      icon={Zap}
      creditAmount={undefined}
      onPress={() =>
        navigation.navigate('Store', { requiredCredits: props.creditAmount })
      }
      requiresNetwork
    />
  )
}
