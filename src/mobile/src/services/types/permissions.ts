export type PermissionName =
  'camera' | 'microphone' | 'photoLibrary' | 'notifications'

/** `limited` grants access to the photo library items that the user selected. */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied'

export interface PermissionService {
  /** Never shows a prompt. */
  check: (name: PermissionName) => Promise<PermissionStatus>
  /** Shows the system prompt if the system still allows one. */
  request: (name: PermissionName) => Promise<PermissionStatus>
  openSettings: () => Promise<void>
}
