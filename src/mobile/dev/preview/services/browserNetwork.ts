import { type AxiosAdapter, AxiosError } from 'axios'
import { delay } from 'es-toolkit'
import { usePhoneSettings } from '../previewStore'

const THROTTLED_BYTES_PER_SECOND = 500_000

/** Wraps `adapter` to obey the panel's network and upload speed switches. */
export function simulateNetwork(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    if (
      usePhoneSettings.getState().isUploadThrottled &&
      config.data instanceof Blob
    ) {
      const delayMs = (config.data.size / THROTTLED_BYTES_PER_SECOND) * 1000
      await delay(delayMs)
    }
    if (!usePhoneSettings.getState().isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    }
    return adapter(config)
  }
}

/** Makes the browser's own offline mode switch the simulated network too. */
export function followBrowserConnectivity(): void {
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      usePhoneSettings.setState({ isOnline: navigator.onLine })
    )
  }
}
