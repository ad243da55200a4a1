import { createTapQueue } from '@/services/createTapQueue'
import type { PushService } from '@/services/types'
import type { DevClient, PushMessage } from '../../devClient'
import { openApp, usePhoneActivity, usePhoneSettings } from '../previewStore'

const POLL_INTERVAL_MS = 1000

function displayNotification(message: PushMessage): void {
  if (usePhoneSettings.getState().permissions.notifications === 'granted') {
    usePhoneActivity.setState(({ notifications }) => ({
      notifications: [
        { ...message, id: crypto.randomUUID() },
        ...notifications,
      ],
    }))
  }
}

function deliverScheduledNotifications(): void {
  const { scheduledNotifications } = usePhoneActivity.getState()
  const dueNotification = scheduledNotifications.find(
    ({ deliverAtMs }) => deliverAtMs <= Date.now()
  )
  if (dueNotification) {
    usePhoneActivity.setState({
      scheduledNotifications: scheduledNotifications.filter(
        ({ id }) => id !== dueNotification.id
      ),
    })
    displayNotification(dueNotification)
  }
}

export function receivePushMessage(message: PushMessage): void {
  const { pushToken, receivedPushIds } = usePhoneActivity.getState()
  if (pushToken && !receivedPushIds.includes(message.id)) {
    usePhoneActivity.setState({
      receivedPushIds: [...receivedPushIds, message.id],
    })
    displayNotification(message)
  }
}

export function pollPushMessages(devClient: DevClient): void {
  setInterval(async () => {
    const { pushToken } = usePhoneActivity.getState()
    if (pushToken && usePhoneSettings.getState().isOnline) {
      // The next poll retries if the server is down.
      const messages = await devClient
        .listPushMessages(pushToken)
        .catch(() => [])
      messages.forEach(receivePushMessage)
    }
  }, POLL_INTERVAL_MS)
}

/** Acts as the phone's system: it delivers while the app is closed too. */
export function startBrowserPush(): PushService {
  const taps = createTapQueue()
  setInterval(deliverScheduledNotifications, POLL_INTERVAL_MS)

  function handleStoredTap(): void {
    const { tappedNotification } = usePhoneActivity.getState()
    if (tappedNotification) {
      usePhoneActivity.setState({ tappedNotification: null })
      taps.addTap(tappedNotification.id, tappedNotification.target)
      openApp()
    }
  }
  usePhoneActivity.subscribe(handleStoredTap)
  // The panel can store a tap while this document reloads after "Close app".
  handleStoredTap()

  return {
    register: async () => {
      if (!usePhoneSettings.getState().hasRemotePush) {
        usePhoneActivity.setState({ pushToken: null })
        return null
      }
      const pushToken =
        usePhoneActivity.getState().pushToken ?? crypto.randomUUID()
      usePhoneActivity.setState({ pushToken })
      return pushToken
    },
    onOpen: taps.subscribe,
    getInitialOpen: async () => taps.consumePendingTap(),
    scheduleNotification: async (notification) => {
      usePhoneActivity.setState(({ scheduledNotifications }) => ({
        scheduledNotifications: [
          ...scheduledNotifications.filter(({ id }) => id !== notification.id),
          notification,
        ],
      }))
    },
    cancelScheduledNotifications: async () => {
      usePhoneActivity.setState({ scheduledNotifications: [] })
    },
    unregister: async () => {
      usePhoneActivity.setState(usePhoneActivity.getInitialState())
    },
  }
}
