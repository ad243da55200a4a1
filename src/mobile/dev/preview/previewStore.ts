import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type {
  LocalNotification,
  PermissionName,
  PermissionStatus,
} from '@/services/types'
import type { PushMessage } from '../devClient'
import { createDeviceState, type DeviceState } from '../services/deviceState'

interface PhoneSettings extends DeviceState {
  isAppRunning: boolean
  isUploadThrottled: boolean
  isDiskFull: boolean
  hasRemotePush: boolean
  permissionEditCount: number
}

interface PhoneActivity {
  signIn: { email: string; code: string } | null
  pushToken: string | null
  receivedPushIds: string[]
  scheduledNotifications: LocalNotification[]
  notifications: PushMessage[]
  tappedNotification: PushMessage | null
}

/** Creates a store that the phone's document and the panel's document share. */
export function createSharedStore<State>(name: string, initialState: State) {
  const useStore = create(persist(() => initialState, { name }))
  window.addEventListener('storage', (event) => {
    if (event.key === name) {
      void useStore.persist.rehydrate()
    }
  })
  return useStore
}

export const usePhoneSettings = createSharedStore<PhoneSettings>(
  'preview:settings',
  {
    ...createDeviceState('undetermined'),
    isAppRunning: true,
    isUploadThrottled: false,
    isDiskFull: false,
    hasRemotePush: true,
    permissionEditCount: 0,
  }
)

export const usePhoneActivity = createSharedStore<PhoneActivity>(
  'preview:activity',
  {
    signIn: null,
    pushToken: null,
    receivedPushIds: [],
    scheduledNotifications: [],
    notifications: [],
    tappedNotification: null,
  }
)

export function showSignInCode(email: string, code: string): void {
  usePhoneActivity.setState({ signIn: { email, code } })
}

export function editPermission(
  name: PermissionName,
  status: PermissionStatus
): void {
  usePhoneSettings.setState(({ permissions, permissionEditCount }) => ({
    permissions: { ...permissions, [name]: status },
    permissionEditCount: permissionEditCount + 1,
  }))
}

export function openApp(): void {
  usePhoneSettings.setState({ isAppRunning: true, isForeground: true })
}

export function moveAppToBackground(): void {
  usePhoneSettings.setState({ isForeground: false })
}

export function closeApp(): void {
  usePhoneSettings.setState({ isAppRunning: false, isForeground: false })
}

export function tapNotification(notification: PushMessage): void {
  usePhoneActivity.setState(({ notifications }) => ({
    notifications: notifications.filter(({ id }) => id !== notification.id),
    tappedNotification: notification,
  }))
}
