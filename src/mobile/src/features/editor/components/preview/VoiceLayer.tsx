import { useLineIndex } from '../../hooks/useLineIndex'
import type { Playback } from '../../hooks/usePlayback'
import { usePreloadedIndexes } from '../../hooks/usePreloadedIndexes'
import type { Schedule } from '../../timeline/schedule'
import { LinePlayer } from './LinePlayer'

type VoiceLayerProps = { schedule: Schedule; playback: Playback }

export function VoiceLayer({ schedule, playback }: VoiceLayerProps) {
  const lineIndex = useLineIndex(playback, schedule)
  const preloadedIndexes = usePreloadedIndexes(lineIndex, schedule.lines.length)
  return schedule.lines.map(
    (scheduledLine, index) =>
      preloadedIndexes.includes(index) && (
        <LinePlayer
          key={scheduledLine.line.id}
          scheduledLine={scheduledLine}
          playback={playback}
          isCurrent={index === lineIndex}
        />
      )
  )
}
