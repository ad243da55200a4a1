import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import type { Ad } from '@/api/generated/model'
import { IconButton } from '@/components/IconButton'
import {
  applyHistoryStep,
  selectHistory,
  useHistoryStore,
} from '../drafts/editDraft'
import { undoEdit, redoEdit } from '../edits/history'

export function HistoryButtons({ ad }: { ad: Ad }) {
  const { t } = useTranslation('editor')
  const { past, future } = useHistoryStore((state) =>
    selectHistory(state, ad.id)
  )
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('undo')}
        isDisabled={past.length === 0}
        onPress={() => applyHistoryStep(ad, undoEdit)}
      />
      <IconButton
        icon={Redo2}
        label={t('redo')}
        isDisabled={future.length === 0}
        onPress={() => applyHistoryStep(ad, redoEdit)}
      />
    </>
  )
}
