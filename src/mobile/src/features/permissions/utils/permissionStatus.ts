import { isPermissionGranted } from '@/services/isPermissionGranted'
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/types'

/** `recording` stands for the camera and the microphone together. */
export type Permission = Exclude<PermissionName, 'camera'> | 'recording'

const STATUSES_BY_PRECEDENCE: PermissionStatus[] = [
  'denied',
  'undetermined',
  'limited',
]

function getPermissionNames(permission: Permission): PermissionName[] {
  return permission === 'recording' ? ['camera', 'microphone'] : [permission]
}

export async function checkPermission(
  service: PermissionService,
  permission: Permission
): Promise<PermissionStatus> {
  const statuses = await Promise.all(
    getPermissionNames(permission).map((name) => service.check(name))
  )
  return (
    STATUSES_BY_PRECEDENCE.find((status) => statuses.includes(status)) ??
    'granted'
  )
}

/** Shows one system prompt at a time and stops at the first refusal. */
export async function requestPermission(
  service: PermissionService,
  permission: Permission
): Promise<PermissionStatus> {
  for (const name of getPermissionNames(permission)) {
    const currentStatus = await service.check(name)
    // Under limited access, another request would open Android's picker.
    const status = isPermissionGranted(currentStatus)
      ? currentStatus
      : await service.request(name)
    if (status !== 'granted') {
      return status
    }
  }
  return 'granted'
}
