import { usePhoneActivity } from '../previewStore'
import { Section } from './Section'

export function SignInSection() {
  const signIn = usePhoneActivity((activity) => activity.signIn)
  return (
    <Section title="Sign-in code">
      {signIn ? (
        <div className="panel-row">
          <output className="sign-in-code">{signIn.code}</output>
          <span className="panel-hint panel-truncated">{signIn.email}</span>
        </div>
      ) : (
        <p className="panel-hint">
          Enter any email address in the app. Its code appears here.
        </p>
      )}
    </Section>
  )
}
