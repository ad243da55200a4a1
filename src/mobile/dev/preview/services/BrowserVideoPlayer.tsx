import {
  type CSSProperties,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react'
import { StyleSheet, View } from 'react-native'
import type { VideoPlayerProps } from '@/services/types'

export const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
}

export function BrowserVideoPlayer({
  ref,
  uri,
  isPaused,
  isLooping,
  isMuted,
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
  const videoRef = useRef<HTMLVideoElement>(null)

  useImperativeHandle(
    ref,
    () => ({
      seek: (positionMs) => {
        if (videoRef.current) {
          videoRef.current.currentTime = positionMs / 1000
        }
      },
    }),
    []
  )

  useEffect(() => {
    if (videoRef.current) {
      // Loading a source resets `playbackRate` to `defaultPlaybackRate`.
      videoRef.current.defaultPlaybackRate = rate
      videoRef.current.playbackRate = rate
      videoRef.current.volume = volume
    }
  }, [rate, volume])

  const reportProgress = useEffectEvent((video: HTMLVideoElement) => {
    if (!video.paused && !video.seeking) {
      onProgress?.(video.currentTime * 1000)
    }
  })

  useEffect(() => {
    const video = videoRef.current
    if (!video || isPaused) {
      return
    }
    startPlayback(video)
    const timer = setInterval(() => reportProgress(video), progressIntervalMs)
    return () => {
      clearInterval(timer)
      video.pause()
    }
  }, [isPaused, progressIntervalMs, uri])

  return (
    <View style={[styles.container, style]} testID={testID}>
      <video
        ref={videoRef}
        src={uri}
        loop={isLooping}
        muted={isMuted}
        playsInline
        preload="auto"
        style={{
          ...FILL_STYLE,
          objectFit: resizeMode === 'stretch' ? 'fill' : resizeMode,
        }}
        onLoadedData={({ currentTarget: { duration } }) =>
          // MediaRecorder writes no duration.
          onReady?.({
            durationMs: Number.isFinite(duration) ? duration * 1000 : 0,
          })
        }
        onSeeked={({ currentTarget }) => {
          // The element pauses itself at the end. A phone's player does not.
          if (!isPaused && !currentTarget.ended) {
            startPlayback(currentTarget)
          }
          onSeeked?.()
        }}
        onEnded={() => onEnd?.()}
        onError={({ currentTarget }) =>
          onError?.(new Error(currentTarget.error?.message))
        }
      />
    </View>
  )
}

function startPlayback(video: HTMLVideoElement): void {
  // `play` rejects when a pause interrupts it. Load failures reach `onError`.
  video.play().catch(() => {})
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
})
