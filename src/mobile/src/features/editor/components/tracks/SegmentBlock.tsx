import Type from 'lucide-react-native/icons/type'
import VideoOff from 'lucide-react-native/icons/video-off'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { formatSeconds } from '@/utils/formatTime'
import type { TimelineCommands } from '../../hooks/useTimelineCommands'
import { getWindowCenterX } from '../../timeline/crop'
import { computeSourceMs, convertFramesToMs } from '../../timeline/frames'
import type { ScheduledSegment } from '../../timeline/schedule'
import { formatOverlayText } from '../../timeline/textLayout'
import { BlockLabel } from './BlockLabel'
import { TEXT_TRACK, trackColors, VIDEO_TRACK } from './metrics'
import { SegmentFilmstrip } from './SegmentFilmstrip'
import { TrackBlock, type TrackGeometry } from './TrackBlock'

type SegmentBlockProps = {
  index: number
  scheduledSegment: ScheduledSegment
  /** Undefined when the clip was deleted. */
  clip: Clip | undefined
  geometry: TrackGeometry
  /** The timeline frames for which the filmstrip is drawn. */
  drawnStartFrame: number
  drawnEndFrame: number
  commands: TimelineCommands
}

/** A segment on the video track, with its overlay on the text track. */
export const SegmentBlock = memo(function SegmentBlock({
  index,
  scheduledSegment: { segment, startFrame, endFrame },
  clip,
  geometry,
  drawnStartFrame,
  drawnEndFrame,
  commands,
}: SegmentBlockProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const overlayText = formatOverlayText(segment)
  const duration = formatSeconds(convertFramesToMs(endFrame - startFrame))

  return (
    <>
      <TrackBlock
        accessible
        role="button"
        aria-label={t(clip ? 'timeline.segment' : 'timeline.deletedSegment', {
          number: index + 1,
          duration,
        })}
        {...buildAccessibilityActions([
          { name: 'activate', onAction: () => commands.selectSegment(index) },
          {
            name: 'moveEarlier',
            label: t('timeline.moveEarlier'),
            onAction: () => commands.moveSegment(index, index - 1),
          },
          {
            name: 'moveLater',
            label: t('timeline.moveLater'),
            onAction: () => commands.moveSegment(index, index + 1),
          },
        ])}
        blockId={segment.id}
        track={VIDEO_TRACK}
        geometry={geometry}
        style={{
          backgroundColor: clip ? colors.surfaceVariant : colors.errorSurface,
        }}
        media={
          clip &&
          drawnStartFrame < drawnEndFrame && (
            <SegmentFilmstrip
              clip={clip}
              speed={segment.speed}
              centerX={getWindowCenterX(segment)}
              frameWidth={geometry.drawnFrameWidth}
              startMs={computeSourceMs(segment, drawnStartFrame - startFrame)}
              endMs={computeSourceMs(segment, drawnEndFrame - startFrame)}
            />
          )
        }
      >
        {!clip && (
          <BlockLabel
            icon={VideoOff}
            color="error"
            text={t('timeline.clipDeleted')}
          />
        )}
        {clip && segment.keep_original_sound && (
          <View style={[styles.soundIcon, { backgroundColor: colors.scrim }]}>
            <Volume2 size={11} color={colors.onScrim} />
          </View>
        )}
      </TrackBlock>
      {overlayText ? (
        <TrackBlock
          accessible
          role="button"
          aria-label={t('timeline.overlay', { text: overlayText })}
          {...buildAccessibilityActions([
            { name: 'activate', onAction: () => commands.editOverlay(index) },
          ])}
          blockId={segment.id}
          track={TEXT_TRACK}
          geometry={geometry}
          style={styles.overlay}
        >
          <BlockLabel icon={Type} text={overlayText} />
        </TrackBlock>
      ) : null}
    </>
  )
})

const styles = StyleSheet.create({
  overlay: { backgroundColor: trackColors.text },
  soundIcon: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
  },
})
