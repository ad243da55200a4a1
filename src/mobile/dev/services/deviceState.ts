import type { StoreApi } from 'zustand'
import type {
  AppStateService,
  NetworkService,
  PermissionName,
  PermissionService,
  PermissionStatus,
  Unsubscribe,
} from '@/services/types'

/** The simulated phone settings, which a test or the preview's panel changes. */
export interface DeviceState {
  isOnline: boolean
  isForeground: boolean
  permissions: Record<PermissionName, PermissionStatus>
}

export type DeviceStore = Pick<
  StoreApi<DeviceState>,
  'getState' | 'subscribe'
> & {
  setState: (changes: Partial<DeviceState>) => void
}

export function createDeviceState(status: PermissionStatus): DeviceState {
  return {
    isOnline: true,
    isForeground: true,
    permissions: {
      camera: status,
      microphone: status,
      photoLibrary: status,
      notifications: status,
    },
  }
}

export function setPermission(
  store: DeviceStore,
  name: PermissionName,
  status: PermissionStatus
): void {
  store.setState({
    permissions: { ...store.getState().permissions, [name]: status },
  })
}

function subscribeToFlag(
  store: DeviceStore,
  flag: 'isOnline' | 'isForeground',
  listener: (value: boolean) => void
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[flag] !== previousState[flag]) {
      listener(state[flag])
    }
  })
}

export function createFakeNetwork(store: DeviceStore): NetworkService {
  return {
    subscribe: (listener) => {
      listener(store.getState().isOnline)
      return subscribeToFlag(store, 'isOnline', listener)
    },
  }
}

export function createFakeAppState(store: DeviceStore): AppStateService {
  return {
    isForeground: () => store.getState().isForeground,
    subscribe: (listener) => subscribeToFlag(store, 'isForeground', listener),
  }
}

/** Grants an undetermined permission on request. */
export function createFakePermissions(
  store: DeviceStore,
  onOpenSettings: () => void
): PermissionService {
  return {
    check: async (name) => store.getState().permissions[name],
    request: async (name) => {
      if (store.getState().permissions[name] === 'undetermined') {
        setPermission(store, name, 'granted')
      }
      return store.getState().permissions[name]
    },
    openSettings: async () => onOpenSettings(),
  }
}
