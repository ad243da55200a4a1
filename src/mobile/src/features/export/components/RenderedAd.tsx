import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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
import { AdCheckList } from './AdCheckList'
import { ExportButtons } from './ExportButtons'
import { UnlockAction } from './UnlockAction'

/** The Finish screen of an ad that has a video. */
export function RenderedAd({ ad, videoUrl }: { ad: Ad; videoUrl: string }) {
  const { t } = useTranslation(['finish', 'common'])
  const navigation = useAppNavigation()
  const render = useAdRender(useAdDraft(ad))
  const isShortWindow = useIsShortWindow()
  const isLocked =
    !ad.script_approved || isAdRunning(ad) || render.hasUnrenderedEdits

  return (
    <Screen
      hasFooterDivider={isShortWindow}
      contentStyle={!isShortWindow && styles.content}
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
          <ExportButtons ad={ad} isLocked={isLocked} />
          {isLocked && <UnlockAction ad={ad} render={render} />}
        </>
      }
    >
      <OfflineBanner message={t('offline')} />
      <View style={styles.playerArea}>
        <StreamingPlayer
          videoUrl={videoUrl}
          posterUrl={ad.thumbnail_url}
          style={styles.player}
        />
      </View>
      {ad.checks && <AdCheckList checks={ad.checks} />}
      <CaptionCard ad={ad} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  // The player takes the height that the other parts leave.
  playerArea: { flexGrow: 1, minHeight: 240, alignItems: 'center' },
  player: { position: 'absolute', height: '100%', aspectRatio: 9 / 16 },
})
