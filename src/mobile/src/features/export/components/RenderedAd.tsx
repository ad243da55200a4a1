import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { StreamingPlayer } from '@/components/StreamingPlayer'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { CaptionCard } from '@/features/captions/components/CaptionCard'
import { useAdDraft } from '@/features/editor/hooks/useAdDraft'
import { useAdRender } from '@/features/editor/hooks/useAdRender'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useAdExport } from '../hooks/useAdExport'
import { AdCheckList } from './AdCheckList'
import { ExportButtons } from './ExportButtons'
import { LockReason } from './LockReason'
import { PlayerFrame } from './PlayerFrame'
import { SavedOverlay } from './SavedOverlay'
import { UnlockAction } from './UnlockAction'

/** The Finish screen of an ad that has a video. */
export function RenderedAd({ ad, videoUrl }: { ad: Ad; videoUrl: string }) {
  const { t } = useTranslation(['finish', 'common'])
  const navigation = useAppNavigation()
  const render = useAdRender(useAdDraft(ad))
  const adExport = useAdExport()
  const { saveCount } = adExport
  const isShortWindow = useIsShortWindow()
  const isLocked =
    !ad.script_approved || isAdRunning(ad) || render.hasUnrenderedEdits

  return (
    <Screen
      hasFooterDivider={false}
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t(isLocked ? 'titleLocked' : 'titleReady')}
          trailing={
            <Button
              label={t('common:edit')}
              variant="text"
              size="small"
              onPress={() =>
                navigation.navigate('Editor', { adId: ad.id }, { pop: true })
              }
            />
          }
        />
      }
      footer={
        <>
          {isLocked && <LockReason ad={ad} render={render} />}
          <ExportButtons ad={ad} adExport={adExport} isLocked={isLocked} />
          {isLocked && <UnlockAction ad={ad} render={render} />}
        </>
      }
    >
      <OfflineBanner message={t('offline')} />
      <PlayerFrame>
        <StreamingPlayer
          videoUrl={videoUrl}
          posterUrl={ad.thumbnail_url}
          style={StyleSheet.absoluteFill}
        />
        {saveCount > 0 && <SavedOverlay key={saveCount} />}
      </PlayerFrame>
      {ad.checks && !(isShortWindow && isLocked) && (
        <AdCheckList checks={ad.checks} isCompact={isShortWindow} />
      )}
      <CaptionCard ad={ad} isCompact={isShortWindow} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
})
