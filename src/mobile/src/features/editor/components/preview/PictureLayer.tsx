import type { AdDraft } from '../../hooks/useAdDraft'
import type { Playback } from '../../hooks/usePlayback'
import { usePreloadedIndexes } from '../../hooks/usePreloadedIndexes'
import { areOverlapping } from '../../timeline/frames'
import { SegmentLayer } from './SegmentLayer'

type PictureLayerProps = {
  draft: AdDraft
  playback: Playback
  segmentIndex: number
  height: number
}

export function PictureLayer({
  draft,
  playback,
  segmentIndex,
  height,
}: PictureLayerProps) {
  const { segments, lines } = draft.schedule
  const { clips } = draft.context
  const preloadedIndexes = usePreloadedIndexes(segmentIndex, segments.length)
  const audibleLines = draft.timeline.is_voiceover_muted ? [] : lines

  return segments.map((scheduledSegment, index) => {
    const clip = clips[scheduledSegment.segment.clip_id]
    const hasPlayer = preloadedIndexes.includes(index)
    if (!clip || (!hasPlayer && index !== segmentIndex)) {
      return null
    }
    return (
      <SegmentLayer
        key={scheduledSegment.segment.id}
        scheduledSegment={scheduledSegment}
        clip={clip}
        playback={playback}
        previewHeight={height}
        isCurrent={index === segmentIndex}
        hasPlayer={hasPlayer}
        isDucked={audibleLines.some((line) =>
          areOverlapping(line, scheduledSegment)
        )}
      />
    )
  })
}
