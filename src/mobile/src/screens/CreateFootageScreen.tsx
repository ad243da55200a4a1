import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { FadeIn } from '@/components/FadeIn'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { FootagePlaceholder } from '@/features/create/components/FootagePlaceholder'
import { FootageSheet } from '@/features/create/components/FootageSheet'
import { FootageSources } from '@/features/create/components/FootageSources'
import { FootageTile } from '@/features/create/components/FootageTile'
import { LeaveDraftButton } from '@/features/create/components/LeaveDraftButton'
import { ProductErrorBanner } from '@/features/create/components/ProductErrorBanner'
import { StepHeader } from '@/features/create/components/StepHeader'
import { removeDraftClip } from '@/features/create/draftClipActions'
import { useFootage } from '@/features/create/hooks/useFootage'
import { isFootageUsable } from '@/features/create/utils/checkFootage'
import {
  type FootageItem,
  listActiveUploads,
} from '@/features/create/utils/footage'
import { DeleteRecordingSheet } from '@/features/uploads/components/DeleteRecordingSheet'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { useCancelUpload } from '@/features/uploads/hooks/useCancelUpload'
import type { ScreenProps } from '@/navigation/types'

export function CreateFootageScreen({
  navigation,
}: ScreenProps<'CreateFootage'>) {
  const { t } = useTranslation(['create', 'common'])
  const maxCount = useConfig().limits.project_clip_max_count
  const footage = useFootage()
  const { requestCancellation, sheetProps } = useCancelUpload(removeDraftClip)
  const [preview, setPreview] = useState({ clipId: '', isVisible: false })
  const previewedItem = footage.find(
    ({ selection }) => selection.clipId === preview.clipId
  )
  const failedItem = footage.find((item) => item.errorCode)
  const uploads = listActiveUploads(footage)

  function removeItem({ upload, selection }: FootageItem): void {
    if (upload) {
      requestCancellation(upload)
    } else {
      removeDraftClip(selection.clipId)
    }
  }

  return (
    <Screen
      header={
        <StepHeader step="CreateFootage" trailing={<LeaveDraftButton />} />
      }
      footer={
        <>
          {uploads.length > 0 && <UploadSummary uploads={uploads} />}
          {failedItem && (
            <AppText variant="secondary" color="error">
              {t('footage.hasFailure', { name: failedItem.name })}
            </AppText>
          )}
          <Button
            label={t('common:next')}
            isDisabled={!isFootageUsable(footage)}
            onPress={() => navigation.navigate('CreateOptions')}
          />
        </>
      }
    >
      <SectionHeader
        variant="title"
        title={t('footage.title')}
        detail={t('footage.count', { clipCount: footage.length, maxCount })}
      />
      <OfflineBanner />
      <ProductErrorBanner />
      <FootageSources />
      {footage.length === 0 && <FootagePlaceholder />}
      {footage.map((item) => (
        <FadeIn key={item.selection.clipId}>
          <FootageTile
            item={item}
            onPreview={() =>
              setPreview({ clipId: item.selection.clipId, isVisible: true })
            }
            onRemove={() => removeItem(item)}
          />
        </FadeIn>
      ))}
      {previewedItem && (
        <FootageSheet
          key={preview.clipId}
          item={previewedItem}
          isVisible={preview.isVisible}
          onClose={() => setPreview({ ...preview, isVisible: false })}
        />
      )}
      <DeleteRecordingSheet {...sheetProps} />
    </Screen>
  )
}
