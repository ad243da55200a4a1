import { useEffect } from 'react'
import { useIsOnline } from '@/api/connectivity'
import { Screen } from '@/components/Screen'
import { useHardwareBack } from '@/components/useHardwareBack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDraft } from '../draftStore'
import { type FootageItem, isCropPending } from '../utils/footage'
import { SendingFooter } from './SendingFooter'
import { StepHeader } from './StepHeader'
import { SubmissionSummary } from './SubmissionSummary'
import { WaitingFooter } from './WaitingFooter'

type SubmissionViewProps = { footage: FootageItem[]; isClonedVoice: boolean }

/** Step 3 between the press of Create and the server's answer. */
export function SubmissionView({
  footage,
  isClonedVoice,
}: SubmissionViewProps) {
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const isWaiting = useDraft((draft) => draft.submission.status === 'waiting')
  const isBlocked =
    !isOnline || footage.some((item) => item.upload || isCropPending(item))

  // The draft must not change now, so every way back leads to Home.
  const openHome = () => navigation.popToTop()
  useHardwareBack(true, openHome)
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false })
    return () => navigation.setOptions({ gestureEnabled: true })
  }, [navigation])

  return (
    <Screen
      header={
        <StepHeader
          step="CreateOptions"
          leading="close"
          onLeadingPress={openHome}
        />
      }
      footer={
        isWaiting && isBlocked ? (
          <WaitingFooter footage={footage} />
        ) : (
          <SendingFooter />
        )
      }
    >
      <SubmissionSummary footage={footage} isClonedVoice={isClonedVoice} />
    </Screen>
  )
}
