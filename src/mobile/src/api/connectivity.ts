import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import type { NetworkService, Unsubscribe } from '@/services/types'
import { httpClient } from './httpClient'

const FIRST_PROBE_DELAY_MS = 1000
const MAX_PROBE_DELAY_MS = 10_000

let hasDeviceConnection = true
let probeTimer: ReturnType<typeof setTimeout> | undefined

/** Online means that the device has a connection and the server answers. */
export function watchConnectivity(network: NetworkService): Unsubscribe {
  const unsubscribe = network.subscribe((isConnected) => {
    hasDeviceConnection = isConnected
    clearTimeout(probeTimer)
    onlineManager.setOnline(isConnected)
  })
  return () => {
    unsubscribe()
    hasDeviceConnection = false
    clearTimeout(probeTimer)
  }
}

/** Goes offline and probes the server, with backoff, until it answers. */
export function reportServerUnreachable(): void {
  if (onlineManager.isOnline()) {
    onlineManager.setOnline(false)
    scheduleProbe(FIRST_PROBE_DELAY_MS)
  }
}

function scheduleProbe(delayMs: number): void {
  clearTimeout(probeTimer)
  if (!hasDeviceConnection) {
    return
  }
  probeTimer = setTimeout(async () => {
    try {
      await httpClient.get('/config', {
        validateStatus: (status) => status < 500,
      })
      onlineManager.setOnline(hasDeviceConnection)
    } catch {
      scheduleProbe(Math.min(2 * delayMs, MAX_PROBE_DELAY_MS))
    }
  }, delayMs)
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline()
  )
}
