import './phone.css'

import type { PropsWithChildren } from 'react'
import { usePhoneSettings } from '../previewStore'
import { SystemBars } from './SystemBars'
import { SystemScreen } from './SystemScreen'

const isFramed = window.self !== window.top

/** The simulated phone around the app. */
export function Phone({ children }: PropsWithChildren) {
  const isAppRunning = usePhoneSettings((settings) => settings.isAppRunning)
  const isForeground = usePhoneSettings((settings) => settings.isForeground)
  return (
    <>
      {isAppRunning && (
        <div className="phone-app" inert={!isForeground}>
          {children}
        </div>
      )}
      {!isForeground && <SystemScreen />}
      {isFramed && <SystemBars />}
    </>
  )
}
