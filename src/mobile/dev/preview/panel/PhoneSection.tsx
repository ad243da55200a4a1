import {
  closeApp,
  moveAppToBackground,
  openApp,
  usePhoneSettings,
} from '../previewStore'
import { Section } from './Section'
import { Switch } from './Switch'

const SWITCHES = [
  { setting: 'isOnline', label: 'Network' },
  { setting: 'isUploadThrottled', label: 'Slow uploads' },
  { setting: 'hasRemotePush', label: 'Remote push' },
  { setting: 'isDiskFull', label: 'Storage full' },
] as const

export function PhoneSection() {
  const settings = usePhoneSettings()
  return (
    <Section title="Phone">
      <div className="panel-grid">
        {SWITCHES.map(({ setting, label }) => (
          <Switch
            key={setting}
            label={label}
            isOn={settings[setting]}
            onChange={(isOn) => usePhoneSettings.setState({ [setting]: isOn })}
          />
        ))}
      </div>
      <div className="panel-actions">
        <button disabled={!settings.isForeground} onClick={moveAppToBackground}>
          Leave app
        </button>
        <button disabled={!settings.isAppRunning} onClick={closeApp}>
          Close app
        </button>
        <button disabled={settings.isForeground} onClick={openApp}>
          Open app
        </button>
      </div>
    </Section>
  )
}
