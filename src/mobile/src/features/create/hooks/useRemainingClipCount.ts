import { useConfig } from '@/api/useConfig'
import { useDraft } from '../draftStore'

export function useRemainingClipCount(): number {
  const clipCount = useDraft((draft) => draft.clips.length)
  return useConfig().limits.project_clip_max_count - clipCount
}
