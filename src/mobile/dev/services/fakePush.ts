import { createTapQueue } from '@/services/createTapQueue'
import type {
  LocalNotification,
  NotificationTarget,
  PushService,
} from '@/services/types'

export interface FakePushService extends PushService {
  getScheduledNotifications: () => LocalNotification[]
  /** Before the app subscribes, the tap counts as the one that launched it. */
  tapNotification: (target: NotificationTarget) => void
}

export function createFakePush(): FakePushService {
  const taps = createTapQueue()
  const scheduledById = new Map<string, LocalNotification>()
  let tapCount = 0

  return {
    getScheduledNotifications: () => [...scheduledById.values()],
    tapNotification: (target) => {
      tapCount += 1
      taps.addTap(String(tapCount), target)
    },
    register: async () => null,
    onOpen: taps.subscribe,
    getInitialOpen: async () => taps.consumePendingTap(),
    scheduleNotification: async (notification) =>
      void scheduledById.set(notification.id, notification),
    cancelScheduledNotifications: async () => scheduledById.clear(),
    unregister: async () => scheduledById.clear(),
  }
}
