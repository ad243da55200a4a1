import type { PermissionName } from '@/services/types'
import { editPermission, usePhoneSettings } from '../previewStore'
import { Switch } from './Switch'

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'camera', label: 'Camera' },
  { name: 'microphone', label: 'Microphone' },
  { name: 'photoLibrary', label: 'Photos' },
  { name: 'notifications', label: 'Notifications' },
]

export function PermissionSwitches() {
  const statuses = usePhoneSettings((settings) => settings.permissions)
  return (
    <div className="panel-grid">
      {PERMISSIONS.map(({ name, label }) => (
        <Switch
          key={name}
          label={label}
          isOn={statuses[name] !== 'denied'}
          onChange={(isOn) => editPermission(name, isOn ? 'granted' : 'denied')}
        />
      ))}
      <Switch
        label="Limited library"
        isOn={statuses.photoLibrary === 'limited'}
        onChange={(isOn) =>
          editPermission('photoLibrary', isOn ? 'limited' : 'granted')
        }
      />
    </div>
  )
}
