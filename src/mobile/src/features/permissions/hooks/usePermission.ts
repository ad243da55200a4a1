import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'
import { isPermissionGranted } from '@/services/isPermissionGranted'
import { useServices } from '@/services/ServicesContext'
import { useOnAppState } from '@/services/useOnAppState'
import {
  checkPermission,
  type Permission,
  requestPermission,
} from '../utils/permissionStatus'

function getPermissionQueryKey(permission: Permission) {
  return ['permission', permission]
}

/**
 * Tracks `permission`, also across a visit to the system settings. `status` is
 * undefined until the first check ends. `requestAccess` resolves to true if granted.
 */
export function usePermission(permission: Permission) {
  const { permissions } = useServices()
  const queryClient = useQueryClient()
  // eslint-disable-next-line @tanstack/query/exhaustive-deps -- `permissions` never changes.
  const { data, isFetchedAfterMount, refetch } = useQuery({
    queryKey: getPermissionQueryKey(permission),
    queryFn: () => checkPermission(permissions, permission),
    meta: { isLocal: true },
    networkMode: 'always',
    refetchOnMount: 'always',
  })

  useOnAppState('foreground', () => void refetch())

  const requestAccess = useCallback(async () => {
    const newStatus = await requestPermission(permissions, permission)
    queryClient.setQueryData(getPermissionQueryKey(permission), newStatus)
    return isPermissionGranted(newStatus)
  }, [permission, permissions, queryClient])

  // A cached status may predate a change in the system settings.
  const status = isFetchedAfterMount ? data : undefined
  return {
    status,
    isGranted: isPermissionGranted(status),
    isLimited: status === 'limited',
    isDenied: status === 'denied',
    requestAccess,
  }
}
