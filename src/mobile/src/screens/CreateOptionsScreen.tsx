import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { useHardwareBack } from '@/components/useHardwareBack'
import { CreateFooter } from '@/features/create/components/CreateFooter'
import { OptionFields } from '@/features/create/components/OptionFields'
import { OptionWarnings } from '@/features/create/components/OptionWarnings'
import { StepHeader } from '@/features/create/components/StepHeader'
import { SubmissionFooter } from '@/features/create/components/SubmissionFooter'
import { setSubmission } from '@/features/create/draftActions'
import { useDraft, useDraftOptions } from '@/features/create/draftStore'
import { useDraftProductForm } from '@/features/create/hooks/useDraftProductForm'
import { useFootage } from '@/features/create/hooks/useFootage'
import { checkFootage } from '@/features/create/utils/checkFootage'
import { isSubmitting } from '@/features/create/utils/draftStatus'
import { listActiveUploads } from '@/features/create/utils/footage'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { useReadyVoices } from '@/features/voices/hooks/useVoices'
import type { ScreenProps } from '@/navigation/types'

export function CreateOptionsScreen({
  navigation,
}: ScreenProps<'CreateOptions'>) {
  const { t } = useTranslation('create')
  const options = useDraftOptions()
  const voices = useReadyVoices() ?? []
  const voice =
    voices.find(({ id }) => id === options.voiceId) ??
    voices.find(({ kind }) => kind === 'studio')
  const footage = useFootage()
  const productForm = useDraftProductForm()
  const isLocked = useDraft(isSubmitting)
  const issue = checkFootage(footage, options.targetLengthSec, useConfig())
  const uploads = listActiveUploads(footage)

  // After Create, the draft must not change, so every way back leads to Home.
  const openHome = () => navigation.popToTop()
  useHardwareBack(isLocked, openHome)
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isLocked }),
    [isLocked, navigation]
  )

  const submitDraft = productForm.handleSubmit(() => {
    Keyboard.dismiss()
    if (voice) {
      setSubmission({ status: 'waiting', voiceId: voice.id })
    }
  })

  return (
    <Screen
      header={
        <StepHeader
          step="CreateOptions"
          leading={isLocked ? 'close' : 'back'}
          onLeadingPress={isLocked ? openHome : undefined}
        />
      }
      footer={
        isLocked ? (
          <SubmissionFooter footage={footage} />
        ) : (
          <>
            {uploads.length > 0 && <UploadSummary uploads={uploads} />}
            <CreateFooter
              isClonedVoice={voice?.kind === 'clone'}
              isDisabled={!voice || (issue !== null && issue.type !== 'short')}
              onCreate={submitDraft}
            />
          </>
        )
      }
    >
      <SectionHeader variant="title" title={t('options.title')} />
      <View
        aria-hidden={isLocked}
        style={[styles.fields, isLocked && styles.locked]}
      >
        <OfflineBanner message={t('options.offline')} />
        <OptionWarnings footageIssue={issue} />
        <OptionFields
          productControl={productForm.control}
          voiceId={voice?.id ?? null}
          thumbnailUrl={footage.at(0)?.clip?.thumbnail_url}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  locked: { opacity: 0.45, pointerEvents: 'none' },
})
