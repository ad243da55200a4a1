import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { AdFallback } from '@/features/editor/components/AdFallback'
import { ScriptReview } from '@/features/editor/components/script/ScriptReview'
import { ScriptSkeleton } from '@/features/editor/components/script/ScriptSkeleton'
import { useAd } from '@/features/projects/hooks/useAd'
import type { ScreenProps } from '@/navigation/types'

export function ScriptReviewScreen({ route }: ScreenProps<'ScriptReview'>) {
  const { t } = useTranslation('editor')
  const { adId } = route.params
  const query = useAd(adId)

  if (!query.data?.render_version) {
    return (
      <Screen header={<ScreenHeader title={t('review.title', { count: 1 })} />}>
        <AdFallback query={query} skeleton={<ScriptSkeleton />} />
      </Screen>
    )
  }
  return <ScriptReview key={adId} ad={query.data} />
}
