import type { PermissionStatus } from './types'

export function isPermissionGranted(
  status: PermissionStatus | undefined
): boolean {
  return status === 'granted' || status === 'limited'
}
