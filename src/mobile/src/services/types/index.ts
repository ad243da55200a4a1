import type { CheckboxProps } from 'expo-checkbox'
import type { ComponentType } from 'react'
import type { AppleAuthService } from './appleAuth'
import type { AppStateService } from './appState'
import type { AudioRecorderService } from './audioRecorder'
import type { BillingService } from './billing'
import type { CameraProps } from './camera'
import type { ClipboardService } from './clipboard'
import type { FileService } from './files'
import type { HapticsService } from './haptics'
import type { NetworkService } from './network'
import type { PermissionService } from './permissions'
import type { PhotoLibraryService } from './photoLibrary'
import type { PushService } from './push'
import type { ScreenLockService } from './screenLock'
import type { ShareService } from './share'
import type { SplashService } from './splash'
import type { KeyValueStorage } from './storage'
import type { TokenStorage } from './tokenStorage'
import type { VideoPlayerProps } from './videoPlayer'

export type * from './appleAuth'
export type * from './appState'
export type * from './audioRecorder'
export type * from './billing'
export type * from './camera'
export type * from './clipboard'
export type * from './common'
export type * from './files'
export type * from './haptics'
export type * from './network'
export type * from './permissions'
export type * from './photoLibrary'
export type * from './push'
export type * from './screenLock'
export type * from './share'
export type * from './splash'
export type * from './storage'
export type * from './tokenStorage'
export type * from './videoPlayer'

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appleAuth: AppleAuthService
  appState: AppStateService
  appVersion: string
  audioRecorder: AudioRecorderService
  billing: BillingService
  clipboard: ClipboardService
  files: FileService
  haptics: HapticsService
  network: NetworkService
  permissions: PermissionService
  photoLibrary: PhotoLibraryService
  push: PushService
  screenLock: ScreenLockService
  share: ShareService
  splash: SplashService
  storage: KeyValueStorage
  tokenStorage: TokenStorage
  Camera: ComponentType<CameraProps>
  Checkbox: ComponentType<CheckboxProps>
  VideoPlayer: ComponentType<VideoPlayerProps>
}
