import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { UploadSummary } from '@/features/uploads/components/UploadSummary'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDraft } from '../draftStore'
import { isFootageUsable } from '../utils/checkFootage'
import { listUnconfirmedClips } from '../utils/draftStatus'
import { type FootageItem, listActiveUploads } from '../utils/footage'
import { UnconfirmedClipsPrompt } from './UnconfirmedClipsPrompt'

export function FootageFooter({ footage }: { footage: FootageItem[] }) {
  const { t } = useTranslation(['create', 'common'])
  const navigation = useAppNavigation()
  const unconfirmedClips = useDraft(useShallow(listUnconfirmedClips))
  const failedItem = footage.find((item) => item.errorCode)
  const uploads = listActiveUploads(footage)

  if (unconfirmedClips.length > 0) {
    return <UnconfirmedClipsPrompt clips={unconfirmedClips} />
  }
  return (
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
  )
}
