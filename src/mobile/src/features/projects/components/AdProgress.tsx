import { useTranslation } from 'react-i18next'
import type { AdSummary } from '@/api/generated/model'
import { LabelledProgress } from '@/components/LabelledProgress'

export function AdProgress({ ad }: { ad: AdSummary }) {
  const { t } = useTranslation('projects')
  return (
    <LabelledProgress
      label={t(`states.${ad.state}`)}
      progress={ad.progress_percent / 100}
    />
  )
}
