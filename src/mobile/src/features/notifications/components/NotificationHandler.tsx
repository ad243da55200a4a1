import { useEffect } from 'react'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useRunningProjects } from '@/features/projects/hooks/useProjects'
import { useNotificationTaps } from '../hooks/useNotificationTaps'
import { usePushRegistration } from '../hooks/usePushRegistration'
import { useRenderReminders } from '../hooks/useRenderReminders'

/** Mount it inside the navigation container while an account is signed in. */
export function NotificationHandler() {
  const runningProjects = useRunningProjects()
  const { hasRemoteToken } = usePushRegistration()
  const { status, requestAccess } = usePermission('notifications')
  useRenderReminders(hasRemoteToken ? [] : runningProjects)
  useNotificationTaps()

  // The prompt waits for the first render, when its purpose is evident.
  const shouldPrompt = status === 'undetermined' && runningProjects.length > 0
  useEffect(() => {
    if (shouldPrompt) {
      void requestAccess()
    }
  }, [requestAccess, shouldPrompt])

  return null
}
