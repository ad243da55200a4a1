import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native'
import { Platform } from 'react-native'
import { v4 as createUuid } from 'uuid'
import { z } from 'zod'
import { i18n } from '@/i18n'
import { createTapQueue } from '../createTapQueue'
import type { LocalNotification, PushService } from '../types'

const notificationDataSchema = z.object({
  deliveryId: z.string(),
  projectId: z.string(),
  adId: z.string(),
})

/** Notifee reads text as HTML on Android, and a product name must stay text. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text
}

async function buildNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'renders',
    name: i18n.t('channelName', { ns: 'notifications' }),
    importance: AndroidImportance.HIGH,
  })
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    // `id` repeats when a project renders again, so taps are keyed by delivery.
    data: { ...target, deliveryId: createUuid() },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  }
}

/** Call this from the entry file: Notifee needs its background handler at load. */
export function createPush(): PushService {
  const taps = createTapQueue()

  function addTap(notification: Notification | undefined): void {
    const { data } = notificationDataSchema.safeParse(notification?.data)
    if (data) {
      const { deliveryId, ...target } = data
      taps.addTap(deliveryId, target)
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      addTap(detail.notification)
    }
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(async (event) => handleEvent(event))

  return {
    register: async () => null,
    unregister: () => notifee.cancelAllNotifications(),
    onOpen: taps.subscribe,
    cancelScheduledNotifications: () => notifee.cancelTriggerNotifications(),

    async getInitialOpen() {
      addTap((await notifee.getInitialNotification())?.notification)
      return taps.consumePendingTap()
    },

    async scheduleNotification(notification) {
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.deliverAtMs,
        }
      )
    },
  }
}
