import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '@/components/Button'
import { ChargeButton } from '@/features/credits/components/ChargeButton'

type PricedButtonProps = ButtonProps & { creditAmount: number }

/** A `ChargeButton` for an action that can also be free. */
export function PricedButton({ creditAmount, ...props }: PricedButtonProps) {
  const { t } = useTranslation('editor')
  if (creditAmount > 0) {
    return <ChargeButton {...props} creditAmount={creditAmount} />
  }
  return (
    <Button
      {...props}
      requiresNetwork
      label={t('freeAction', { action: props.label })}
    />
  )
}
