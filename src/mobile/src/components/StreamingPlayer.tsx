import { useIsFocused } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'
import { useStableUrl } from '@/api/signedUrls'
import { useServices } from '@/services/ServicesContext'
import type { VideoPlayerHandle } from '@/services/types'
import { useIsForeground } from '@/services/useIsForeground'
import { AppText } from './AppText'
import { Button } from './Button'
import { PlaybackBar } from './PlaybackBar'
import { RemoteImage } from './RemoteImage'
import { Spinner } from './Spinner'
import { radius, spacing } from './theme'
import { useColors } from './useColors'

type StreamingPlayerProps = {
  /** A signed URL from the server. */
  videoUrl: string
  posterUrl: string | null
  style?: StyleProp<ViewStyle>
}

/** A looping player with controls. It plays only while its screen is in front. */
export function StreamingPlayer({
  videoUrl,
  posterUrl,
  style,
}: StreamingPlayerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const { url, hasFailed, reportFailure, clearFailure } = useStableUrl(videoUrl)
  return (
    <RemoteImage url={posterUrl} style={[styles.frame, style]}>
      {hasFailed ? (
        <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
          <AppText color="onScrim" align="center">
            {t('playbackFailed')}
          </AppText>
          <Button
            label={t('tryAgain')}
            variant="secondary"
            size="small"
            onPress={clearFailure}
            requiresNetwork
            style={[styles.retryButton, { borderColor: colors.onScrim }]}
          />
        </View>
      ) : (
        <Playback key={url} url={url} onError={reportFailure} />
      )}
    </RemoteImage>
  )
}

function Playback({ url, onError }: { url: string; onError: () => void }) {
  const { t } = useTranslation()
  const { VideoPlayer } = useServices()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const player = useRef<VideoPlayerHandle>(null)
  const [isPaused, setIsPaused] = useState(false)
  const [durationMs, setDurationMs] = useState(0)
  const [positionMs, setPositionMs] = useState(0)

  function seekTo(targetMs: number): void {
    setPositionMs(targetMs)
    player.current?.seek(targetMs)
  }

  return (
    <>
      <VideoPlayer
        ref={player}
        uri={url}
        isPaused={isPaused || !isFocused || !isForeground}
        isLooping
        onReady={(media) => setDurationMs(media.durationMs)}
        onProgress={setPositionMs}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {durationMs > 0 ? (
        <>
          <Pressable
            role="button"
            aria-label={t(isPaused ? 'play' : 'pause')}
            onPress={() => setIsPaused(!isPaused)}
            style={StyleSheet.absoluteFill}
          />
          <PlaybackBar
            positionMs={positionMs}
            durationMs={durationMs}
            isPaused={isPaused}
            onSeek={seekTo}
          />
        </>
      ) : (
        <View style={styles.overlay}>
          <Spinner size={28} color="onScrim" />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  retryButton: { borderWidth: 1 },
})
