import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Voice } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { createCloneName } from '../utils/cloneName'
import { getCloneStep } from '../utils/cloneStep'
import { CloneProgress } from './CloneProgress'
import { CloneReady } from './CloneReady'
import { ConsentStep } from './ConsentStep'
import { CreateVoiceHeader } from './CreateVoiceHeader'
import { PassageStep } from './PassageStep'
import { RecordingAdvice } from './RecordingAdvice'

/** Makes a clone. The step follows from its state on the server, so an unfinished one resumes. */
export function CloneFlow({ voices }: { voices: Voice[] }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [hasConsent, setHasConsent] = useState(false)
  const [voiceId, setVoiceId] = useState(
    () => voices.find(({ status }) => status !== 'ready')?.id
  )
  const voice = voices.find(({ id }) => id === voiceId)
  const step = getCloneStep(voice)
  const advice = voice?.error_code ? (
    <RecordingAdvice
      errorCode={voice.error_code}
      onStartOver={() => setVoiceId(undefined)}
    />
  ) : null

  if (!voice || step === 'consent') {
    return (
      <ConsentStep
        key={voiceId}
        cloneName={createCloneName(voices)}
        hasConsent={hasConsent}
        onConsentChange={setHasConsent}
        onCreated={({ id }) => setVoiceId(id)}
        advice={advice}
      />
    )
  }
  if (step === 'passage') {
    return <PassageStep voiceId={voice.id} advice={advice} />
  }
  return (
    <Screen
      header={<CreateVoiceHeader />}
      hasFooterDivider={false}
      footer={
        step === 'ready' && (
          <Button label={t('done')} onPress={navigation.goBack} />
        )
      }
    >
      {step === 'ready' ? (
        <CloneReady voice={voice} />
      ) : (
        <CloneProgress step={step} />
      )}
    </Screen>
  )
}
