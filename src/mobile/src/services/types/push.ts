import type { Unsubscribe } from './common'

/** The ad that a notification is about. */
export interface NotificationTarget {
  projectId: string
  adId: string
}

export interface LocalNotification {
  /** Scheduling the same `id` again replaces the earlier notification. */
  id: string
  title: string
  body: string
  target: NotificationTarget
  /** Unix time in the future. */
  deliverAtMs: number
}

export interface PushService {
  /** Returns the remote token, or null without a push transport. Never prompts. */
  register: () => Promise<string | null>
  /** Reports taps. Each is reported once, here or by `getInitialOpen`. */
  onOpen: (handler: (target: NotificationTarget) => void) => Unsubscribe
  /** Returns the tap that launched the app, once. */
  getInitialOpen: () => Promise<NotificationTarget | null>
  scheduleNotification: (notification: LocalNotification) => Promise<void>
  cancelScheduledNotifications: () => Promise<void>
  /** Drops the remote token and every scheduled or displayed notification. */
  unregister: () => Promise<void>
}
