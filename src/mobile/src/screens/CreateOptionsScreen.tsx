import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { CreateFooter } from '@/features/create/components/CreateFooter'
import { CropSheet } from '@/features/create/components/CropSheet'
import { CropWarning } from '@/features/create/components/CropWarning'
import { LeaveDraftButton } from '@/features/create/components/LeaveDraftButton'
import { OptionFields } from '@/features/create/components/OptionFields'
import { OptionWarnings } from '@/features/create/components/OptionWarnings'
import { StepHeader } from '@/features/create/components/StepHeader'
import { SubmissionView } from '@/features/create/components/SubmissionView'
import { setSubmission } from '@/features/create/draftActions'
import {
  getDraft,
  useDraft,
  useDraftOptions,
} from '@/features/create/draftStore'
import { useDraftProductForm } from '@/features/create/hooks/useDraftProductForm'
import { useFootage } from '@/features/create/hooks/useFootage'
import { checkFootage } from '@/features/create/utils/checkFootage'
import { isSubmitting } from '@/features/create/utils/draftStatus'
import { computeAdCredits } from '@/features/create/utils/estimate'
import {
  isProductCropped,
  listActiveUploads,
  listUnprocessedClipIds,
} from '@/features/create/utils/footage'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { useReadyVoices } from '@/features/voices/hooks/useVoices'

export function CreateOptionsScreen() {
  const { t } = useTranslation('create')
  const config = useConfig()
  const options = useDraftOptions()
  const voices = useReadyVoices() ?? []
  const voice =
    voices.find(({ id }) => id === options.voiceId) ??
    voices.find(({ kind }) => kind === 'studio')
  const isClonedVoice = voice?.kind === 'clone'
  const footage = useFootage()
  const productForm = useDraftProductForm()
  const isLocked = useDraft(isSubmitting)
  const issue = checkFootage(footage, options.targetLengthSec, config)
  const adCredits = computeAdCredits(
    config.prices,
    options.targetLengthSec,
    isClonedVoice
  )
  const uploads = listActiveUploads(footage)
  const croppedItems = footage.filter(isProductCropped)
  const [isCropSheetVisible, setIsCropSheetVisible] = useState(false)

  function submitDraft(): void {
    setIsCropSheetVisible(false)
    // Validation is asynchronous, so a second press can arrive here too.
    if (voice && !isSubmitting(getDraft())) {
      setSubmission({
        status: 'waiting',
        voiceId: voice.id,
        unprocessedClipIds: listUnprocessedClipIds(footage),
      })
    }
  }

  const requestSubmission = productForm.handleSubmit(() =>
    croppedItems.length > 0 ? setIsCropSheetVisible(true) : submitDraft()
  )

  if (isLocked) {
    return <SubmissionView footage={footage} isClonedVoice={isClonedVoice} />
  }
  return (
    <Screen
      header={
        <StepHeader step="CreateOptions" trailing={<LeaveDraftButton />} />
      }
      footer={
        <>
          {uploads.length > 0 && <UploadSummary uploads={uploads} />}
          <CreateFooter
            isClonedVoice={isClonedVoice}
            hasVoice={voice !== undefined}
            footageIssue={issue}
            onCreate={requestSubmission}
          />
        </>
      }
    >
      <SectionHeader variant="title" title={t('options.title')} />
      <OfflineBanner message={t('options.offline')} />
      <OptionWarnings />
      <CropWarning footage={footage} />
      <OptionFields
        productControl={productForm.control}
        voiceId={voice?.id ?? null}
        footage={footage}
        footageIssue={issue}
      />
      <CropSheet
        croppedItems={croppedItems}
        creditAmount={options.variantCount * adCredits}
        isVisible={isCropSheetVisible}
        onCreate={submitDraft}
        onClose={() => setIsCropSheetVisible(false)}
      />
    </Screen>
  )
}
