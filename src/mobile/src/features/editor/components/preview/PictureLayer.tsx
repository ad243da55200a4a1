import VideoOff from 'lucide-react-native/icons/video-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCachedMedia } from '@/api/mediaCache'
import { Badge } from '@/components/Badge'
import { darkColors } from '@/components/theme'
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
  const { t } = useTranslation('editor')
  const { segments, lines } = draft.schedule
  const { clips } = draft.context
  const preloadedIndexes = usePreloadedIndexes(segmentIndex, segments.length)
  const currentClip = clips[segments[segmentIndex].segment.clip_id]
  const { uri, hasFailed } = useCachedMedia(currentClip?.preview_url)
  const audibleLines = draft.timeline.is_voiceover_muted ? [] : lines

  return (
    <>
      {segments.map((scheduledSegment, index) => {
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
      })}
      <View style={styles.status}>
        {!currentClip && <VideoOff size={24} color={darkColors.error} />}
        {currentClip?.preview_url && !uri ? (
          <Badge
            tone="scrim"
            isLoading={!hasFailed}
            label={t(
              hasFailed ? 'preview.notDownloaded' : 'preview.downloading'
            )}
          />
        ) : null}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Below the text boxes, and above the seek bar.
  status: { position: 'absolute', bottom: '14%', alignSelf: 'center' },
})
