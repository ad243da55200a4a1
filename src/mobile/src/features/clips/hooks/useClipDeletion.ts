import { useMutation, useQuery } from '@tanstack/react-query'
import { partition } from 'es-toolkit'
import { ignoreNotFound } from '@/api/ApiError'
import { deleteClip, getClipUsage } from '@/api/generated/endpoints'
import type { ClipUsage } from '@/api/generated/model'
import { invalidateUrls } from '@/api/queryClient'
import { updateListedClips } from '../clipCache'

export type DeletionPlan = {
  deletableClipIds: string[]
  /** Whether a finished ad uses one of the deletable clips. */
  affectsFinishedAds: boolean
  /** The clips that an unfinished ad uses, which cannot be deleted. */
  blockedClipCount: number
  unfinishedAdCount: number
  unfinishedProjectId: string | null
}

const NO_USAGE: ClipUsage = {
  unfinished_ad_count: 0,
  unfinished_project_id: null,
  finished_ad_count: 0,
}

async function fetchUsage(
  clipId: string
): Promise<ClipUsage & { clipId: string }> {
  // Another device may have deleted the clip since it was listed.
  const usage = await getClipUsage(clipId).catch(ignoreNotFound)
  return { clipId, ...(usage ?? NO_USAGE) }
}

async function fetchDeletionPlan(clipIds: string[]): Promise<DeletionPlan> {
  const usages = await Promise.all(clipIds.map(fetchUsage))
  const [deletable, blocked] = partition(
    usages,
    (usage) => usage.unfinished_ad_count === 0
  )
  return {
    deletableClipIds: deletable.map((usage) => usage.clipId),
    affectsFinishedAds: deletable.some((usage) => usage.finished_ad_count > 0),
    blockedClipCount: blocked.length,
    unfinishedAdCount: blocked.at(0)?.unfinished_ad_count ?? 0,
    unfinishedProjectId: blocked.at(0)?.unfinished_project_id ?? null,
  }
}

/** While `isEnabled`, checks which of `clipIds` can be deleted, and deletes them. */
export function useClipDeletion(
  clipIds: string[],
  isEnabled: boolean,
  onClipDeleted: (clipId: string) => void
) {
  const planQuery = useQuery({
    queryKey: ['clipDeletionPlan', clipIds],
    queryFn: () => fetchDeletionPlan(clipIds),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    meta: { isLocal: true },
  })
  const deletion = useMutation({
    mutationFn: async ({ deletableClipIds }: DeletionPlan) => {
      for (const clipId of deletableClipIds) {
        await deleteClip(clipId).catch(ignoreNotFound)
        updateListedClips((clips) => clips.filter(({ id }) => id !== clipId))
        onClipDeleted(clipId)
      }
    },
    // The lists are refetched too, because a deletion shifts their cursors.
    onSettled: () => void invalidateUrls('/clips', '/products', '/account'),
  })
  return { planQuery, deletion }
}
