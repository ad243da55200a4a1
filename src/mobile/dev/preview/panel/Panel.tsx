import { ExportedVideos } from './ExportedVideos'
import { MediaInput } from './MediaInput'
import { NotificationList } from './NotificationList'
import { PermissionSwitches } from './PermissionSwitches'
import { PhoneSection } from './PhoneSection'
import { Section } from './Section'
import { SignInSection } from './SignInSection'
import { StoreSection } from './StoreSection'

export function Panel() {
  return (
    <aside className="panel" aria-label="Preview controls">
      <SignInSection />
      <PhoneSection />
      <Section title="Permissions">
        <PermissionSwitches />
      </Section>
      <Section title="Your files">
        <MediaInput
          collection="added"
          label="Photo library files"
          emptyText="Or drop files on the phone"
          isMultiple
        />
        <MediaInput
          collection="cameraInput"
          label="Camera input"
          emptyText="Your webcam, else a sample clip"
        />
        <MediaInput
          collection="microphoneInput"
          label="Microphone input"
          emptyText="Your microphone"
        />
      </Section>
      <StoreSection />
      <Section title="Notifications">
        <NotificationList />
      </Section>
      <ExportedVideos collection="saved" title="Saved videos" />
      <ExportedVideos collection="shared" title="Shared videos" />
    </aside>
  )
}
