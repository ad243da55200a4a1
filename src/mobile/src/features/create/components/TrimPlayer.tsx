import Play from 'lucide-react-native/icons/play'
import { type Ref, useImperativeHandle, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { useStableUrl } from '@/api/signedUrls'
import { AppText } from '@/components/AppText'
import { Spinner } from '@/components/Spinner'
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { usePlayerSize } from '@/features/clips/hooks/usePlayerSize'
import { useServices } from '@/services/ServicesContext'
import type { VideoPlayerHandle } from '@/services/types'

// A player may report a position slightly before the target of a seek.
const SEEK_TOLERANCE_MS = 100
const PROGRESS_INTERVAL_MS = 50
const STEPPER_ROW_HEIGHT = MIN_TOUCH_SIZE + spacing.md

export type TrimPlayerHandle = { showFrame: (positionMs: number) => void }

type TrimPlayerProps = {
  /** A signed URL or a local URI. */
  uri: string
  /** Unknown until the server has the clip. */
  aspectRatio: number | undefined
  /** Playback loops from `inMs` to `outMs`, or to the end when that is null. */
  inMs: number
  outMs: number | null
  isMuted: boolean
  onProgress: (positionMs: number) => void
  ref?: Ref<TrimPlayerHandle>
}

export function TrimPlayer({
  uri,
  aspectRatio,
  inMs,
  outMs,
  isMuted,
  onProgress,
  ref,
}: TrimPlayerProps) {
  const { t } = useTranslation(['common', 'clips'])
  const { VideoPlayer } = useServices()
  const isOnline = useIsOnline()
  const size = usePlayerSize(aspectRatio, STEPPER_ROW_HEIGHT)
  const { url, hasFailed, reportFailure, clearFailure } = useStableUrl(uri)
  const playerRef = useRef<VideoPlayerHandle>(null)
  const [isPaused, setIsPaused] = useState(false)
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null)
  const seekToStart = () => playerRef.current?.seek(inMs)

  useImperativeHandle(ref, () => ({
    showFrame: (positionMs) => {
      setIsPaused(true)
      playerRef.current?.seek(positionMs)
    },
  }))

  if (hasFailed) {
    return (
      <Touchable onPress={clearFailure} style={[styles.frame, size]}>
        <AppText color="onScrim" align="center" style={styles.message}>
          {isOnline ? t('clips:playbackFailed') : t('needsInternet')}
        </AppText>
      </Touchable>
    )
  }
  return (
    <Touchable
      aria-label={isPaused ? t('play') : t('pause')}
      onPress={() => setIsPaused(!isPaused)}
      style={[styles.frame, size]}
    >
      <VideoPlayer
        ref={playerRef}
        uri={url}
        isPaused={isPaused}
        isMuted={isMuted}
        isLooping
        progressIntervalMs={PROGRESS_INTERVAL_MS}
        resizeMode={aspectRatio ? 'cover' : 'contain'}
        onReady={() => {
          setLoadedUrl(url)
          seekToStart()
        }}
        onProgress={(positionMs) => {
          onProgress(positionMs)
          if (!isPaused && isOutsideRange(positionMs, inMs, outMs)) {
            seekToStart()
          }
        }}
        onError={reportFailure}
        style={StyleSheet.absoluteFill}
      />
      {loadedUrl !== url && <Spinner size={24} color="onScrim" />}
      {loadedUrl === url && isPaused && (
        <View style={styles.playBadge}>
          <Play size={14} color={darkColors.text} fill={darkColors.text} />
        </View>
      )}
    </Touchable>
  )
}

function isOutsideRange(
  positionMs: number,
  inMs: number,
  outMs: number | null
): boolean {
  return (
    positionMs < inMs - SEEK_TOLERANCE_MS || positionMs >= (outMs ?? Infinity)
  )
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: darkColors.background,
    overflow: 'hidden',
  },
  message: { padding: spacing.xl },
  playBadge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: darkColors.surfaceVariant,
  },
})
