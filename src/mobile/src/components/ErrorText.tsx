import { AppText, type AppTextProps } from './AppText'
import { useAnnouncement } from './useAnnouncement'

type ErrorTextProps = { message: string; variant?: AppTextProps['variant'] }

/** A field's error, which screen readers announce. */
export function ErrorText({ message, variant = 'secondary' }: ErrorTextProps) {
  useAnnouncement(message)
  return (
    <AppText role="alert" aria-live="polite" variant={variant} color="error">
      {message}
    </AppText>
  )
}
