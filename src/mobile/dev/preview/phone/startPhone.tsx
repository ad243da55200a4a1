import axios from 'axios'
import type { ApiSettings } from '@/api/httpClient'
import type { AppleCredential } from '@/services/types'
import { App } from '../../../App'
import { moveAppToBackground, openApp, usePhoneSettings } from '../previewStore'
import { renderPage } from '../renderPage'
import {
  followBrowserConnectivity,
  simulateNetwork,
} from '../services/browserNetwork'
import { acceptDroppedFiles } from '../services/browserPhotoLibrary'
import { createBrowserServices } from '../services/createBrowserServices'
import { Phone } from './Phone'

export interface Backend extends ApiSettings {
  createAppleCredential: () => Promise<AppleCredential>
}

/** Reloads the document when the app is closed, so that no state in memory survives. */
function reloadOnAppClose(): void {
  usePhoneSettings.subscribe((settings, previousSettings) => {
    if (previousSettings.isAppRunning && !settings.isAppRunning) {
      // The timeout lets the app's background handlers run first.
      setTimeout(() => location.reload())
    }
  })
}

/** On a phone, a permission changes only outside the app, which rechecks on return. */
function reopenOnPermissionChange(): void {
  usePhoneSettings.subscribe((settings, previousSettings) => {
    if (
      settings.isForeground &&
      settings.permissionEditCount !== previousSettings.permissionEditCount
    ) {
      moveAppToBackground()
      openApp()
    }
  })
}

export async function startPhone({
  baseUrl,
  adapter,
  createAppleCredential,
}: Backend): Promise<void> {
  const services = await createBrowserServices(createAppleCredential)
  const api = { baseUrl, adapter: simulateNetwork(axios.getAdapter(adapter)) }
  acceptDroppedFiles()
  followBrowserConnectivity()
  reloadOnAppClose()
  reopenOnPermissionChange()
  renderPage(
    <Phone>
      <App services={services} api={api} />
    </Phone>
  )
}
