import { useTranslation } from 'react-i18next'
import type { Ad } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ErrorBanner } from '@/components/ErrorBanner'
import { PricedButton } from '@/features/editor/components/PricedButton'
import type { AdRender } from '@/features/editor/hooks/useAdRender'
import { AdProgress } from '@/features/projects/components/AdProgress'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { useAppNavigation } from '@/navigation/useAppNavigation'

type UnlockActionProps = { ad: Ad; render: AdRender }

/** Says why the ad cannot be exported yet and offers the next step. */
export function UnlockAction({ ad, render }: UnlockActionProps) {
  const { t } = useTranslation(['finish', 'projects'])
  const navigation = useAppNavigation()

  if (isAdRunning(ad)) {
    return <AdProgress ad={ad} />
  }
  if (render.hasUnrenderedEdits) {
    return (
      <>
        {ad.error_code ? (
          <Banner
            tone="error"
            message={t('projects:rerenderFailed')}
            errorCode={ad.error_code}
          />
        ) : (
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('outdated')}
          </AppText>
        )}
        <ErrorBanner error={render.error} />
        <RenderAction ad={ad} render={render} />
      </>
    )
  }
  return (
    <>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('lockedUntilApproved')}
      </AppText>
      <Button
        label={t('reviewScript')}
        onPress={() =>
          navigation.navigate('ScriptReview', { adId: ad.id }, { pop: true })
        }
      />
    </>
  )
}

function RenderAction({ ad, render }: UnlockActionProps) {
  const { t } = useTranslation('finish')
  const navigation = useAppNavigation()

  if (!render.canRender) {
    return (
      <Button
        label={t('openEditor')}
        onPress={() =>
          navigation.navigate('Editor', { adId: ad.id }, { pop: true })
        }
      />
    )
  }
  return (
    <PricedButton
      label={t('render')}
      creditAmount={render.creditAmount}
      onPress={render.startRender}
      isLoading={render.isStarting}
    />
  )
}
