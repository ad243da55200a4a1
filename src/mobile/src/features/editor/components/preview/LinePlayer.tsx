import { clamp, useDerivedValue } from 'react-native-reanimated'
import { useCachedMedia } from '@/api/mediaCache'
import type { Playback } from '../../hooks/usePlayback'
import { convertFramesToMs } from '../../timeline/frames'
import type { ScheduledLine } from '../../timeline/schedule'
import { SyncedPlayer } from './SyncedPlayer'

type LinePlayerProps = {
  scheduledLine: ScheduledLine
  playback: Playback
  isCurrent: boolean
}

export function LinePlayer({
  scheduledLine,
  playback,
  isCurrent,
}: LinePlayerProps) {
  const { line, startFrame, endFrame } = scheduledLine
  const { playhead, isPlaying } = playback
  const { uri } = useCachedMedia(line.take?.audio_url)
  const sourceMs = useDerivedValue(() =>
    convertFramesToMs(
      clamp(playhead.get(), startFrame, endFrame - 1) - startFrame
    )
  )
  if (!uri) {
    return null
  }
  return (
    <SyncedPlayer
      key={uri}
      testID="line-player"
      uri={uri}
      sourceMs={sourceMs}
      isTimelinePlaying={isPlaying}
      isCurrent={isCurrent}
    />
  )
}
