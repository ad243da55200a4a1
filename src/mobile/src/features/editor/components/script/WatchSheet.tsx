import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import type { AdDraft } from '../../hooks/useAdDraft'
import { DraftPlayer } from './DraftPlayer'

type WatchSheetProps = {
  draft: AdDraft
  isVisible: boolean
  onClose: () => void
}

export function WatchSheet({ draft, isVisible, onClose }: WatchSheetProps) {
  const { t } = useTranslation(['editor', 'common'])
  return (
    <Sheet
      isVisible={isVisible}
      title={t('preview.title')}
      onClose={onClose}
      trailing={
        <Button
          label={t('common:done')}
          variant="secondary"
          size="small"
          onPress={onClose}
        />
      }
    >
      <DraftPlayer draft={draft} />
    </Sheet>
  )
}
