import { useEffect, useEffectEvent } from 'react'
import type { Project } from '@/api/generated/model'
import { useServices } from '@/services/ServicesContext'
import { buildRenderReminders } from '../utils/buildRenderReminders'

/** Schedules reminders for `projects` on leaving the app, and cancels them on return. */
export function useRenderReminders(projects: Project[]): void {
  const { appState, push } = useServices()

  const updateReminders = useEffectEvent((isForeground: boolean) => {
    if (isForeground) {
      void push.cancelScheduledNotifications()
      return
    }
    for (const reminder of buildRenderReminders(projects, Date.now())) {
      void push.scheduleNotification(reminder)
    }
  })

  useEffect(() => {
    updateReminders(appState.isForeground())
    return appState.subscribe((isForeground) => updateReminders(isForeground))
  }, [appState])
}
