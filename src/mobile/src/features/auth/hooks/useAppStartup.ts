import { focusManager } from '@tanstack/react-query'
import { useEffect } from 'react'
import { watchConnectivity } from '@/api/connectivity'
import { type ApiSettings, configureHttpClient } from '@/api/httpClient'
import type { Services } from '@/services/types'
import { restoreSession, suspendSession } from '../session'

/** Connects the API client to the device and restores the stored session. */
export function useAppStartup(
  services: Services,
  { baseUrl, adapter }: ApiSettings
): void {
  const { appState, network } = services

  useEffect(() => configureHttpClient({ baseUrl, adapter }), [baseUrl, adapter])

  useEffect(() => watchConnectivity(network), [network])

  // React Query stops polling while it is not focused.
  useEffect(() => {
    focusManager.setFocused(appState.isForeground())
    return appState.subscribe((isForeground) =>
      focusManager.setFocused(isForeground)
    )
  }, [appState])

  useEffect(() => {
    void restoreSession(services)
    return suspendSession
  }, [services])
}
