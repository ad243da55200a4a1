import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'
import { createVoice } from '@/api/generated/endpoints'
import type { Voice } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { useSendRecording } from '../hooks/useSendRecording'
import { useVoiceRecorder } from '../hooks/useVoiceRecorder'
import { ConsentCheckbox } from './ConsentCheckbox'
import { ConsentPrompter } from './ConsentPrompter'
import { RecorderControls } from './RecorderControls'
import { RecordingStep } from './RecordingStep'

type ConsentStepProps = {
  cloneName: string
  hasConsent: boolean
  onConsentChange: (hasConsent: boolean) => void
  onCreated: (voice: Voice) => void
  /** Why the previous recording was refused. */
  advice: ReactNode
}

export function ConsentStep({
  cloneName,
  hasConsent,
  onConsentChange,
  onCreated,
  advice,
}: ConsentStepProps) {
  const { t } = useTranslation('voices')
  const { limits } = useConfig()
  // A request that is repeated after a lost response finds the same clone.
  const [id] = useState(() => createUuid())
  const recorder = useVoiceRecorder(limits.consent_max_duration_ms)
  const sender = useSendRecording({
    submitUpload: (uploadId) =>
      createVoice({
        id,
        name: cloneName,
        has_consent: hasConsent,
        consent_upload_id: uploadId,
      }),
    onSent: onCreated,
  })

  return (
    <RecordingStep
      recorder={recorder}
      sender={sender}
      minDurationMs={limits.consent_min_duration_ms}
      controls={
        <>
          {!recorder.hasRecording && (
            <ConsentCheckbox
              isChecked={hasConsent}
              onChange={onConsentChange}
            />
          )}
          <RecorderControls
            recorder={recorder}
            blockedReason={hasConsent ? undefined : t('consent.required')}
          />
        </>
      }
    >
      <ConsentPrompter
        hasConsent={hasConsent}
        advice={recorder.status === 'idle' ? advice : null}
      />
    </RecordingStep>
  )
}
