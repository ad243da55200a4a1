import { CaptionSender } from '@/features/captions/components/CaptionSender'
import { CreateQueues } from '@/features/create/components/CreateQueues'
import { TransactionListener } from '@/features/credits/components/TransactionListener'
import { DraftSync } from '@/features/editor/components/DraftSync'
import { NotificationHandler } from '@/features/notifications/components/NotificationHandler'
import { ProjectPoller } from '@/features/projects/components/ProjectPoller'

/** The signed-in account's work that goes on whichever screen is open. */
export function BackgroundTasks() {
  return (
    <>
      <CaptionSender />
      <CreateQueues />
      <DraftSync />
      <NotificationHandler />
      <ProjectPoller />
      <TransactionListener />
    </>
  )
}
