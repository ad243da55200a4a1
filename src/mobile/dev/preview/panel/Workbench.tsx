import { Panel } from './Panel'

export function Workbench() {
  return (
    <div className="workbench">
      <iframe
        className="phone-frame"
        title="Hookline"
        src={location.href}
        allow="camera; microphone; autoplay; clipboard-read; clipboard-write"
      />
      <Panel />
    </div>
  )
}
