import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake'
import type { ScreenLockService } from '../types'

export function createScreenLock(): ScreenLockService {
  let holderCount = 0
  return {
    preventLock() {
      holderCount += 1
      activateKeepAwake()
      return () => {
        holderCount -= 1
        if (holderCount === 0) {
          deactivateKeepAwake()
        }
      }
    },
  }
}
