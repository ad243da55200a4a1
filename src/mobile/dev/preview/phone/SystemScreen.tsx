import iconUrl from '../../../assets/icon.svg'
import { NotificationList } from '../panel/NotificationList'
import { PermissionSwitches } from '../panel/PermissionSwitches'
import { Section } from '../panel/Section'
import { openApp } from '../previewStore'

/** What the phone shows while the app is closed or in the background. */
export function SystemScreen() {
  return (
    <main className="system-screen">
      <NotificationList />
      <button className="app-icon" aria-label="Open Hookline" onClick={openApp}>
        <img src={iconUrl} alt="" />
        Hookline
      </button>
      <Section title="Allow Hookline to use">
        <PermissionSwitches />
      </Section>
    </main>
  )
}
