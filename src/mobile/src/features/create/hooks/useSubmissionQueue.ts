import { createProject, getGetProjectQueryKey } from '@/api/generated/endpoints'
import type { Project } from '@/api/generated/model'
import { invalidateUrls, queryClient } from '@/api/queryClient'
import { buildIdempotentOptions } from '@/api/sendRequest'
import { useBackgroundTask } from '@/api/useBackgroundTask'
import { showToast } from '@/components/toast'
import { truncateProjectPages } from '@/features/projects/api/projectList'
import { i18n } from '@/i18n'
import { navigationRef } from '@/navigation/navigationRef'
import { useServices } from '@/services/ServicesContext'
import { resetDraft, setSubmission } from '../draftActions'
import { useDraft } from '../draftStore'
import { resetAboveHome } from '../utils/draftNavigation'

/** Opens `project` if the user is still on step 3, and else announces it. */
function showProject(project: Project): void {
  if (navigationRef.getCurrentRoute()?.name !== 'CreateOptions') {
    showToast(i18n.t('create:options.started', { count: project.ads.length }))
    return
  }
  resetAboveHome([{ name: 'Project', params: { projectId: project.id } }])
}

/** Repeats the stored Create request, under its stored key, until it is answered. */
export function useSubmissionQueue(): void {
  const { files, haptics } = useServices()
  const submission = useDraft((draft) => draft.submission)
  useBackgroundTask({
    item: submission.status === 'sending' ? submission : undefined,
    getKey: ({ idempotencyKey }) => idempotencyKey,
    processItem: async ({ request, idempotencyKey }, signal) => {
      const options = buildIdempotentOptions(idempotencyKey)
      const project = await createProject(request, options, signal)
      queryClient.setQueryData(getGetProjectQueryKey(project.id), project)
      truncateProjectPages()
      void invalidateUrls('/projects', '/account', '/credits')
      haptics.trigger('success')
      showProject(project)
      resetDraft(files)
    },
    onFailure: (_submission, errorCode) => {
      // The refusal may mean that the cached balance, voice or clips are stale.
      void invalidateUrls('/account', '/voices', '/clips')
      setSubmission({ status: 'failed', errorCode })
    },
  })
}
