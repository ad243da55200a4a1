import { useTranslation } from 'react-i18next'
import { useDeleteProject } from '@/api/generated/endpoints'
import type { Project } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { showToast } from '@/components/toast'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { updateListedProjects } from '../api/projectList'
import { isProjectRunning } from '../utils/adStatus'

type DeleteProjectSheetProps = {
  project: Project
  isVisible: boolean
  onClose: () => void
}

export function DeleteProjectSheet({
  project,
  isVisible,
  onClose,
}: DeleteProjectSheetProps) {
  const { t } = useTranslation('projects')
  const navigation = useAppNavigation()
  const deletion = useDeleteProject({
    mutation: {
      onSuccess: () => {
        updateListedProjects((projects) =>
          projects.filter(({ id }) => id !== project.id)
        )
        void invalidateUrls('/account')
        navigation.goBack()
        showToast(t('deletion.done'))
      },
    },
  })
  const message = t('deletion.message', { count: project.ads.length })

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('deletion.title')}
      message={
        isProjectRunning(project)
          ? `${message} ${t('deletion.refund')}`
          : message
      }
      confirmLabel={t('deletion.action')}
      onConfirm={() => deletion.mutate({ projectId: project.id })}
      onClose={onClose}
      isLoading={deletion.isPending}
      error={deletion.error}
      requiresNetwork
    />
  )
}
