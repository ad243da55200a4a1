import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useCachedMedia } from '@/api/mediaCache'
import { showToast } from '@/components/toast'
import { useServices } from '@/services/ServicesContext'
import type { TakePlayback } from '../hooks/useTakePlayback'

export function TakePlayer({ playback }: { playback: TakePlayback }) {
  const { t } = useTranslation('editor')
  const { VideoPlayer } = useServices()
  const { uri, hasFailed } = useCachedMedia(playback.take?.audio_url)

  const reportFailure = () => {
    showToast(t('line.playFailed'), 'error')
    playback.stop()
  }
  const reportDownloadFailure = useEffectEvent(reportFailure)
  useEffect(() => {
    if (hasFailed) {
      reportDownloadFailure()
    }
  }, [hasFailed])

  if (!uri) {
    return null
  }
  return (
    <VideoPlayer
      key={playback.lineId}
      testID="take-player"
      uri={uri}
      isPaused={playback.isPaused}
      onEnd={playback.stop}
      onError={reportFailure}
    />
  )
}
