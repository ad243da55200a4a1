import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { showToast } from '@/components/toast'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { openPlanManagement } from '@/features/credits/utils/openPlanManagement'
import { useServices } from '@/services/ServicesContext'
import { deleteAccountAndDeviceData } from '../deleteAccountAndDeviceData'

type DeleteAccountSheetProps = { isVisible: boolean; onClose: () => void }

export function DeleteAccountSheet(props: DeleteAccountSheetProps) {
  const { t } = useTranslation('settings')
  const services = useServices()
  const account = useAccount()
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAccountAndDeviceData(services),
    onSuccess: () => showToast(t('deletion.done')),
  })

  return (
    <ConfirmSheet
      {...props}
      title={t('deletion.title')}
      message={t('deletion.message', { count: account.credit_balance })}
      confirmLabel={t('deletion.confirm')}
      cancelLabel={t('deletion.cancel')}
      onConfirm={mutate}
      isLoading={isPending}
      error={error}
      requiresNetwork
    >
      {account.subscription_tier === 'monthly' && (
        <Banner
          message={t('deletion.subscription')}
          action={{
            label: t('deletion.managePlan'),
            onPress: openPlanManagement,
          }}
        />
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('deletion.retention')}
      </AppText>
    </ConfirmSheet>
  )
}
