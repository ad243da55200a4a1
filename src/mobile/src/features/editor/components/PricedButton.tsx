import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/Button'
import { useAccount } from '@/features/auth/useAccount'
import { useAppNavigation } from '@/navigation/useAppNavigation'

type PricedButtonProps = ButtonProps & { creditAmount: number }

/** Shows the price in its label, and leads to the Store when the balance is too low. */
export function PricedButton({
  label,
  creditAmount,
  ...buttonProps
}: PricedButtonProps) {
  const { t } = useTranslation(['editor', 'common'])
  const navigation = useAppNavigation()
  const account = useAccount()

  if (creditAmount > account.credit_balance && !buttonProps.isDisabled) {
    return (
      <Button
        {...buttonProps}
        requiresNetwork
        label={t('common:getCredits')}
        onPress={() =>
          navigation.navigate('Store', { requiredCredits: creditAmount })
        }
      />
    )
  }
  const price =
    creditAmount > 0
      ? t('common:creditCount', { count: creditAmount })
      : t('free')
  return (
    <Button
      {...buttonProps}
      requiresNetwork
      label={t('pricedAction', { action: label, price })}
    />
  )
}
