import { useMutation } from '@tanstack/react-query'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { signOutOfDevice } from '@/features/auth/session'
import { useUploads } from '@/features/uploads/uploadStore'
import { useServices } from '@/services/ServicesContext'

type SignOutSheetProps = { isVisible: boolean; onClose: () => void }

export function SignOutSheet(props: SignOutSheetProps) {
  const { t } = useTranslation('settings')
  const services = useServices()
  const uploadCount = useUploads().length
  const { mutate, isPending } = useMutation({
    mutationFn: () => signOutOfDevice(services),
  })

  return (
    <ConfirmSheet
      {...props}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={mutate}
      isDestructive={false}
      isLoading={isPending}
    >
      {uploadCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('signOut.queuedClips', { count: uploadCount })}
        />
      )}
    </ConfirmSheet>
  )
}
