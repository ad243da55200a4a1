import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { useDraft } from '../draftStore'
import type { ReplaceDraftSheetProps } from '../hooks/useDraftReplacement'
import { openDraft } from '../utils/draftNavigation'

export function ReplaceDraftSheet({
  isVisible,
  onReplace,
  onClose,
}: ReplaceDraftSheetProps) {
  const { t } = useTranslation('create')
  const status = useDraft((draft) => draft.submission.status)
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('draft.replace.title')}
      footer={
        <>
          <Button
            label={t('draft.replace.confirm')}
            variant="danger"
            onPress={onReplace}
          />
          <Button
            label={t('draft.replace.continue')}
            onPress={() => {
              onClose()
              openDraft()
            }}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('draft.loss', { context: status })}
      </AppText>
    </Sheet>
  )
}
