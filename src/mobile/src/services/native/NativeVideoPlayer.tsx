import { useImperativeHandle, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Video, { type VideoRef } from 'react-native-video'
import type { VideoPlayerProps } from '../types'

const SEEK_TOLERANCE_MS = 0

export function NativeVideoPlayer({
  ref,
  uri,
  isPaused,
  isLooping = false,
  isMuted = false,
  rate = 1,
  volume = 1,
  resizeMode = 'cover',
  progressIntervalMs = 100,
  style,
  testID,
  onReady,
  onProgress,
  onSeeked,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<VideoRef>(null)
  const source = useMemo(() => ({ uri }), [uri])

  useImperativeHandle(
    ref,
    () => ({
      seek: (positionMs) =>
        videoRef.current?.seek(positionMs / 1000, SEEK_TOLERANCE_MS),
    }),
    []
  )

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      repeat={isLooping}
      muted={isMuted}
      rate={rate}
      // On Android, a change of `volume` overrides `muted`.
      volume={isMuted ? 0 : volume}
      resizeMode={resizeMode}
      progressUpdateInterval={progressIntervalMs}
      ignoreSilentSwitch="ignore"
      // With audio focus, each Android player would pause the others.
      disableFocus
      style={[styles.player, style]}
      testID={testID}
      onLoad={({ duration }) => onReady?.({ durationMs: duration * 1000 })}
      onProgress={({ currentTime }) => onProgress?.(currentTime * 1000)}
      onSeek={() => onSeeked?.()}
      // The library reports the end of every loop.
      onEnd={isLooping ? undefined : () => onEnd?.()}
      onError={({ error }) =>
        onError?.(new Error(error.errorString ?? error.localizedDescription))
      }
    />
  )
}

const styles = StyleSheet.create({
  player: { overflow: 'hidden', pointerEvents: 'none' },
})
