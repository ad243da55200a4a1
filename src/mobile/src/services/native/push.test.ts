import { Platform } from 'react-native'
import { createPush } from './push'

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}))

const { EventType, ...notifee } = jest.requireMock('@notifee/react-native')

const TARGET = { projectId: 'project-1', adId: 'ad-1' }
const NOTIFICATION = {
  id: 'project-1',
  data: { ...TARGET, deliveryId: 'delivery-1' },
}
const REMINDER = {
  id: 'project-1',
  title: 'Title',
  body: 'Salt & <Pepper>',
  target: TARGET,
  deliverAtMs: 5000,
}

function emitEvent(
  type: number,
  notification: object,
  subscribe = notifee.onForegroundEvent
) {
  const [listener] = subscribe.mock.lastCall
  listener({ type, detail: { notification } })
}

function createSubscribedHandler() {
  const handler = jest.fn()
  createPush().onOpen(handler)
  return handler
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null))

test('holds a tap that arrives before the app subscribes', async () => {
  const push = createPush()

  emitEvent(EventType.PRESS, NOTIFICATION, notifee.onBackgroundEvent)

  expect(await push.getInitialOpen()).toEqual(TARGET)
})

test('reports a tap once when it is both the initial notification and an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  })
  const push = createPush()
  const handler = jest.fn()
  push.onOpen(handler)

  emitEvent(EventType.PRESS, NOTIFICATION)

  expect(await push.getInitialOpen()).toBeNull()
  expect(handler.mock.calls).toEqual([[TARGET]])
})

test('reports a later delivery under the same notification id', () => {
  const handler = createSubscribedHandler()
  emitEvent(EventType.PRESS, NOTIFICATION)

  emitEvent(EventType.PRESS, {
    ...NOTIFICATION,
    data: { ...TARGET, deliveryId: 'delivery-2' },
  })

  expect(handler).toHaveBeenCalledTimes(2)
})

test('ignores a dismissal', () => {
  const handler = createSubscribedHandler()

  emitEvent(EventType.DISMISSED, NOTIFICATION)

  expect(handler).not.toHaveBeenCalled()
})

test('a tap on a scheduled notification reports its target', async () => {
  await createPush().scheduleNotification(REMINDER)
  const [notification] = notifee.createTriggerNotification.mock.lastCall
  const handler = createSubscribedHandler()

  emitEvent(EventType.PRESS, notification)

  expect(handler.mock.calls).toEqual([[TARGET]])
})

test('escapes markup in the text on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android')

  await createPush().scheduleNotification(REMINDER)

  platform.restore()
  const [notification] = notifee.createTriggerNotification.mock.lastCall
  expect(notification.body).toBe('Salt &amp; &lt;Pepper>')
})
