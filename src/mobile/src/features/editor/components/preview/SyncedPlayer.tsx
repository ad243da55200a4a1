import { useCallback, useEffect, useRef, useState } from 'react'
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useServices } from '@/services/ServicesContext'
import type { VideoPlayerHandle, VideoPlayerProps } from '@/services/types'

const SEEK_INTERVAL_MS = 70
const DRIFT_CHECK_INTERVAL_MS = 500
const MAX_DRIFT_MS = 250

type SyncedPlayerProps = Pick<
  VideoPlayerProps,
  'uri' | 'rate' | 'volume' | 'isMuted' | 'style' | 'testID' | 'onError'
> & {
  /** The position in the file that belongs to the playhead. */
  sourceMs: DerivedValue<number>
  isTimelinePlaying: boolean
  /** Whether the playhead is on this player's part of the timeline. */
  isCurrent: boolean
  /** Called once the player has reached `sourceMs`, and after later seeks. */
  onPositioned?: () => void
}

/** Makes a player follow the playhead. Give it a new `key` when `uri` changes. */
export function SyncedPlayer({
  sourceMs,
  isTimelinePlaying,
  isCurrent,
  onPositioned,
  rate = 1,
  ...playerProps
}: SyncedPlayerProps) {
  const { VideoPlayer } = useServices()
  const player = useRef<VideoPlayerHandle>(null)
  const seekTimer = useRef<ReturnType<typeof setTimeout> | null>(null)
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    if (isReady) {
      player.current?.seek(sourceMs.get())
    }
  }, [isReady, isTimelinePlaying, sourceMs])

  const scheduleSeek = useCallback(() => {
    seekTimer.current ??= setTimeout(() => {
      seekTimer.current = null
      player.current?.seek(sourceMs.get())
    }, SEEK_INTERVAL_MS)
  }, [sourceMs])

  useAnimatedReaction(
    () => sourceMs.get(),
    (currentMs, previousMs) => {
      if (previousMs === null || currentMs === previousMs) {
        return
      }
      // During playback the player advances itself, unless the playhead jumps.
      const hasJumped =
        currentMs < previousMs || currentMs - previousMs > MAX_DRIFT_MS * rate
      if (!isTimelinePlaying || hasJumped) {
        scheduleOnRN(scheduleSeek)
      }
    }
  )

  const isPlaying = isTimelinePlaying && isCurrent
  return (
    <VideoPlayer
      {...playerProps}
      ref={player}
      rate={rate}
      resizeMode="stretch"
      isPaused={!isPlaying || !isReady}
      progressIntervalMs={DRIFT_CHECK_INTERVAL_MS}
      onReady={() => {
        setIsReady(true)
        // A player may not report a seek to where it already is.
        if (sourceMs.get() === 0) {
          onPositioned?.()
        }
      }}
      onSeeked={onPositioned}
      onProgress={(positionMs) => {
        if (
          isPlaying &&
          Math.abs(positionMs - sourceMs.get()) > MAX_DRIFT_MS * rate
        ) {
          scheduleSeek()
        }
      }}
    />
  )
}
