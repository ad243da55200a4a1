import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/api/ApiError'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { FinishSkeleton } from '@/features/export/components/FinishSkeleton'
import { RenderedAd } from '@/features/export/components/RenderedAd'
import { AdProgress } from '@/features/projects/components/AdProgress'
import { useAd } from '@/features/projects/hooks/useAd'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import type { ScreenProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export function FinishScreen({ route }: ScreenProps<'Finish'>) {
  const { t } = useTranslation('finish')
  const { adId } = route.params
  const query = useAd(adId)
  const ad = hasErrorCode(query.error, 'not_found') ? undefined : query.data
  if (ad?.video_url) {
    return <RenderedAd key={ad.id} ad={ad} videoUrl={ad.video_url} />
  }
  return (
    <Screen
      header={<ScreenHeader title={t('titleLocked')} />}
      footer={ad && isAdRunning(ad) && <AdProgress ad={ad} />}
    >
      {ad ? (
        <MissingVideo ad={ad} />
      ) : (
        <QueryFallback
          query={query}
          skeleton={<FinishSkeleton adId={adId} />}
        />
      )}
    </Screen>
  )
}

function MissingVideo({ ad }: { ad: Ad }) {
  const { t } = useTranslation('finish', { keyPrefix: 'noVideo' })
  const navigation = useAppNavigation()
  const status = isAdRunning(ad) ? 'running' : 'failed'
  return (
    <EmptyState
      illustration="timeline"
      badgeIcon={status === 'failed' ? CircleAlert : undefined}
      title={t(`${status}Title`)}
      message={t(`${status}Message`)}
    >
      <Button
        label={t('action')}
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.popTo('Project', { projectId: ad.project_id })
        }
      />
    </EmptyState>
  )
}
