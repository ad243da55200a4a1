import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import type { Project } from '@/api/generated/model'
import { Badge } from '@/components/Badge'
import { isProjectRunning } from '../utils/adStatus'

export function ProjectStatusBadge({ project }: { project: Project }) {
  const { t } = useTranslation('projects')
  const readyCount = project.ads.filter((ad) => ad.state === 'ready').length
  const failedCount = project.ads.filter((ad) => ad.state === 'failed').length

  if (isProjectRunning(project)) {
    return (
      <Badge
        tone="scrim"
        isLoading
        label={t('status.running', { readyCount, adCount: project.ads.length })}
      />
    )
  }
  if (failedCount > 0) {
    return (
      <Badge
        tone="error"
        icon={CircleAlert}
        label={t('status.failed', { failedCount })}
      />
    )
  }
  return <Badge tone="accent" icon={Check} label={t('states.ready')} />
}
