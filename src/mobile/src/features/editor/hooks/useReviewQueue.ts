import { useNavigationState } from '@react-navigation/native'
import type { Ad } from '@/api/generated/model'
import { useProject } from '@/features/projects/hooks/useProject'
import { isAwaitingReview } from '@/features/projects/utils/adStatus'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export type ReviewQueue = {
  /** The number of ads in the project. */
  adCount: number
  hasNextScript: boolean
  openNextScreen: () => void
}

/**
 * Leads through the project's unapproved scripts, and then to the project. The
 * only ad of a project, and a review that Finish opened, lead to Finish.
 */
export function useReviewQueue(ad: Ad): ReviewQueue {
  const navigation = useAppNavigation()
  const ads = useProject(ad.project_id).data?.ads ?? [ad]
  const isFinishOpen = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Finish')
  )
  const isSingleReview = isFinishOpen || ads.length === 1
  const unapprovedAds = ads.filter(
    (other) => other.id !== ad.id && isAwaitingReview(other)
  )
  const nextAd =
    unapprovedAds.find(({ index }) => index > ad.index) ?? unapprovedAds.at(0)

  function openNextScreen(): void {
    if (!navigation.isFocused()) {
      return
    }
    if (isSingleReview) {
      navigation.popTo('Finish', { adId: ad.id })
    } else if (nextAd) {
      navigation.replace('ScriptReview', { adId: nextAd.id })
    } else {
      navigation.popTo('Project', { projectId: ad.project_id })
    }
  }

  return {
    adCount: ads.length,
    hasNextScript: !isSingleReview && nextAd !== undefined,
    openNextScreen,
  }
}
