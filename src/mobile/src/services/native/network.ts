import NetInfo from '@react-native-community/netinfo'
import type { NetworkService } from '../types'

export function createNetwork(): NetworkService {
  // The app probes its own server. NetInfo's probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    subscribe: (listener) =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false)
      ),
  }
}
