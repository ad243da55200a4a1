import type { LucideIcon } from 'lucide-react-native'
import { Illustration, type IllustrationName } from './Illustration'
import { StateMessage, type StateMessageProps } from './StateMessage'

type EmptyStateProps = Omit<StateMessageProps, 'picture'> & {
  illustration: IllustrationName
  badgeIcon?: LucideIcon
}

/** An illustration and one sentence. `children` holds the action. */
export function EmptyState({
  illustration,
  badgeIcon,
  ...messageProps
}: EmptyStateProps) {
  return (
    <StateMessage
      picture={<Illustration name={illustration} badgeIcon={badgeIcon} />}
      {...messageProps}
    />
  )
}
