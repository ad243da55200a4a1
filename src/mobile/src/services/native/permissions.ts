import { Platform } from 'react-native'
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions'
import { isPermissionGranted } from '../isPermissionGranted'
import type {
  KeyValueStorage,
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../types'

const { ANDROID, IOS } = PERMISSIONS

/** The library reports `denied` for a permission that can still be requested. */
const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'limited',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
}

function getAndroidLibraryPermissions(apiLevel: number): Permission[] {
  const mediaPermissions = [ANDROID.READ_MEDIA_VIDEO, ANDROID.READ_MEDIA_IMAGES]
  if (apiLevel >= 34) {
    return [...mediaPermissions, ANDROID.READ_MEDIA_VISUAL_USER_SELECTED]
  }
  if (apiLevel === 33) {
    return mediaPermissions
  }
  return apiLevel >= 29
    ? [ANDROID.READ_EXTERNAL_STORAGE]
    : [ANDROID.READ_EXTERNAL_STORAGE, ANDROID.WRITE_EXTERNAL_STORAGE]
}

/** Returns the system permissions to ask for together, the decisive one first. */
function getSystemPermissions(
  name: Exclude<PermissionName, 'notifications'>
): Permission[] {
  const isIos = Platform.OS === 'ios'
  switch (name) {
    case 'camera':
      return [isIos ? IOS.CAMERA : ANDROID.CAMERA]
    case 'microphone':
      return [isIos ? IOS.MICROPHONE : ANDROID.RECORD_AUDIO]
    case 'photoLibrary':
      // Saving needs read access too: camera-roll reads the new asset back.
      return isIos
        ? [IOS.PHOTO_LIBRARY]
        : getAndroidLibraryPermissions(Number(Platform.Version))
  }
}

async function querySystem(
  name: PermissionName,
  operation: 'check' | 'request'
): Promise<PermissionStatus> {
  if (name === 'notifications') {
    const { status } = await (operation === 'check'
      ? checkNotifications()
      : requestNotifications(['alert', 'sound']))
    return STATUSES[status]
  }
  const permissions = getSystemPermissions(name)
  const results = await (operation === 'check'
    ? checkMultiple(permissions)
    : requestMultiple(permissions))
  const status = STATUSES[results[permissions[0]]]
  const hasSelection =
    results[ANDROID.READ_MEDIA_VISUAL_USER_SELECTED] === 'granted'
  return status !== 'granted' && hasSelection ? 'limited' : status
}

/**
 * Android's check does not tell a refusal from a permission never requested,
 * so `refusals` records which requests were refused.
 */
export function createPermissions(
  refusals: KeyValueStorage
): PermissionService {
  return {
    openSettings: () => openSettings('application'),

    async check(name) {
      const status = await querySystem(name, 'check')
      if (isPermissionGranted(status)) {
        refusals.removeItem(name)
      }
      const wasRefused =
        Platform.OS === 'android' && refusals.getItem(name) !== null
      return wasRefused ? 'denied' : status
    },

    async request(name) {
      const status = await querySystem(name, 'request')
      if (isPermissionGranted(status)) {
        refusals.removeItem(name)
        return status
      }
      refusals.setItem(name, 'refused')
      return 'denied'
    },
  }
}
