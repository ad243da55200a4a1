import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from './AppText'
import { Button } from './Button'
import { ErrorBanner } from './ErrorBanner'
import { Sheet } from './Sheet'

type ConfirmSheetProps = PropsWithChildren<{
  isVisible: boolean
  title: string
  /** Names what will be lost. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onClose: () => void
  isDestructive?: boolean
  isLoading?: boolean
  requiresNetwork?: boolean
  error?: unknown
}>

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = true,
  isLoading,
  requiresNetwork,
  error,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation()
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            isLoading={isLoading}
            requiresNetwork={requiresNetwork}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  )
}
