import type { LucideIcon } from 'lucide-react-native'
import { Illustration } from './Illustration'
import { StateMessage, type StateMessageProps } from './StateMessage'

type EmptyStateProps = Omit<StateMessageProps, 'picture'> & { icon: LucideIcon }

/** An illustration and one sentence. `children` holds the action. */
export function EmptyState({ icon, ...messageProps }: EmptyStateProps) {
  return (
    <StateMessage picture={<Illustration icon={icon} />} {...messageProps} />
  )
}
