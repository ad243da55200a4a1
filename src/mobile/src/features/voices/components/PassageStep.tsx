import type { ReactNode } from 'react'
import { submitVoiceSample } from '@/api/generated/endpoints'
import { useConfig } from '@/api/useConfig'
import { useSendRecording } from '../hooks/useSendRecording'
import { useVoiceRecorder } from '../hooks/useVoiceRecorder'
import { PassagePrompter } from './PassagePrompter'
import { RecorderControls } from './RecorderControls'
import { RecordingStep } from './RecordingStep'

type PassageStepProps = {
  voiceId: string
  /** Why the previous recording was refused. */
  advice: ReactNode
}

export function PassageStep({ voiceId, advice }: PassageStepProps) {
  const { limits } = useConfig()
  const minDurationMs = limits.voice_sample_min_duration_ms
  const recorder = useVoiceRecorder(limits.voice_sample_max_duration_ms)
  const sender = useSendRecording({
    submitUpload: (uploadId) =>
      submitVoiceSample(voiceId, { upload_id: uploadId }),
  })

  return (
    <RecordingStep
      recorder={recorder}
      sender={sender}
      minDurationMs={minDurationMs}
      controls={
        <RecorderControls
          recorder={recorder}
          targetDurationMs={minDurationMs}
        />
      }
    >
      <PassagePrompter
        elapsedMs={recorder.elapsedMs}
        isRecorded={
          recorder.file !== null && recorder.elapsedMs >= minDurationMs
        }
        advice={recorder.status === 'idle' ? advice : null}
      />
    </RecordingStep>
  )
}
