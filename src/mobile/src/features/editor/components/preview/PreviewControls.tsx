import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import { PlaybackBar } from '@/components/PlaybackBar'
import type { Playback } from '../../hooks/usePlayback'
import { usePlayheadMs } from '../../hooks/usePlayheadMs'
import { convertFramesToMs, convertMsToFrames } from '../../timeline/frames'

type PreviewControlsProps = { playback: Playback; frameCount: number }

/** Makes a `Preview` a video player: a tap plays or pauses, and a bar seeks. */
export function PreviewControls({
  playback,
  frameCount,
}: PreviewControlsProps) {
  const { t } = useTranslation()
  const positionMs = usePlayheadMs(playback)
  const { isPlaying } = playback
  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'pause' : 'play')}
        onPress={isPlaying ? playback.pause : playback.play}
        style={StyleSheet.absoluteFill}
      />
      <PlaybackBar
        positionMs={positionMs}
        durationMs={convertFramesToMs(frameCount)}
        isPaused={!isPlaying}
        onSeek={(targetMs) => playback.seek(convertMsToFrames(targetMs))}
      />
    </>
  )
}
