import type { PropsWithChildren, ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import type { RecordingSender } from '../hooks/useSendRecording'
import type { VoiceRecorder } from '../hooks/useVoiceRecorder'
import { CreateVoiceHeader } from './CreateVoiceHeader'
import { DiscardRecordingSheet } from './DiscardRecordingSheet'
import { RecordingReview } from './RecordingReview'

type RecordingStepProps = PropsWithChildren<{
  recorder: VoiceRecorder
  sender: RecordingSender
  minDurationMs: number
  /** Shown below `children` until there is a recording to review. */
  controls: ReactNode
}>

/** The layout that the consent step and the passage step share. */
export function RecordingStep({
  recorder,
  sender,
  minDurationMs,
  controls,
  children,
}: RecordingStepProps) {
  return (
    <Screen
      header={<CreateVoiceHeader />}
      isScrollable={false}
      hasFooterDivider={false}
      footer={
        recorder.file ? (
          <RecordingReview
            file={recorder.file}
            recorder={recorder}
            sender={sender}
            minDurationMs={minDurationMs}
          />
        ) : (
          controls
        )
      }
    >
      {children}
      <DiscardRecordingSheet hasRecording={recorder.hasRecording} />
    </Screen>
  )
}
