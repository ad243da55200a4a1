import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'
import { showToast } from '@/components/toast'
import {
  type Selection,
  useSelection,
} from '@/features/clips/hooks/useSelection'
import { useRemainingClipCount } from './useRemainingClipCount'

/** A selection of no more clips than the draft has room for. */
export function useClipSelection<
  Item extends { id: string },
>(): Selection<Item> {
  const { t } = useTranslation('create')
  const maxCount = useConfig().limits.project_clip_max_count
  return useSelection<Item>({
    maxCount: useRemainingClipCount(),
    onExceeded: () => showToast(t('footage.limit', { maxCount }), 'info'),
  })
}
