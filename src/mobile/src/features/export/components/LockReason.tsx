import { useTranslation } from 'react-i18next'
import type { Ad } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { ErrorBanner } from '@/components/ErrorBanner'
import type { AdRender } from '@/features/editor/hooks/useAdRender'
import { isAdRunning } from '@/features/projects/utils/adStatus'

/** Says why the ad cannot be exported yet. */
export function LockReason({ ad, render }: { ad: Ad; render: AdRender }) {
  const { t } = useTranslation(['finish', 'projects'])
  if (render.error) {
    return <ErrorBanner error={render.error} />
  }
  if (ad.error_code && render.hasUnrenderedEdits) {
    return (
      <Banner
        tone="error"
        message={t('projects:rerenderFailed')}
        errorCode={ad.error_code}
      />
    )
  }
  const isOutdated = isAdRunning(ad) || render.hasUnrenderedEdits
  return (
    <AppText variant="secondary" color="textSecondary" align="center">
      {t(isOutdated ? 'outdated' : 'lockedUntilApproved')}
    </AppText>
  )
}
