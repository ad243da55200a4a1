import { clamp, range } from 'es-toolkit'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { AdDraft } from '../../hooks/useAdDraft'
import type { Playback } from '../../hooks/usePlayback'
import type { TimelineCommands } from '../../hooks/useTimelineCommands'
import type { TimelineViewport } from '../../hooks/useTimelineViewport'
import { useWorkletState } from '../../hooks/useWorkletState'
import { areOverlapping, FRAME_RATE } from '../../timeline/frames'
import type { FrameRange } from '../../timeline/types'
import { LineBlock } from './LineBlock'
import { RulerMark } from './RulerMark'
import { SegmentBlock } from './SegmentBlock'
import type { TrackGeometry } from './TrackBlock'

const LABEL_INTERVALS_SEC = [1, 2, 5, 10]
const MIN_LABEL_SPACING = 72

type TracksProps = Pick<Playback, 'playhead' | 'trim'> & {
  draft: AdDraft
  viewport: TimelineViewport
  geometry: TrackGeometry
  commands: TimelineCommands
}

/** Labels alternate with dots. */
function listRulerMarks(
  { startFrame, endFrame }: FrameRange,
  frameWidth: number
) {
  const labelIntervalSec =
    LABEL_INTERVALS_SEC.find(
      (intervalSec) =>
        intervalSec * FRAME_RATE * frameWidth >= MIN_LABEL_SPACING
    ) ?? Math.max(...LABEL_INTERVALS_SEC)
  const markFrameCount = (labelIntervalSec * FRAME_RATE) / 2
  return range(
    Math.ceil(startFrame / markFrameCount),
    Math.floor(endFrame / markFrameCount) + 1
  ).map((index) => ({
    timeSec: (index * labelIntervalSec) / 2,
    hasLabel: index % 2 === 0,
  }))
}

/** Every block exists for screen readers; pictures are drawn near the viewport only. */
export const Tracks = memo(function Tracks({
  draft,
  playhead,
  trim,
  viewport,
  geometry,
  commands,
}: TracksProps) {
  const { segments, lines, frameCount } = draft.schedule
  const { originX } = viewport
  const viewportFrameCount = Math.ceil(
    viewport.width / geometry.drawnFrameWidth
  )
  const centerFrame = useWorkletState(() => {
    'worklet'
    const stepFrameCount = viewportFrameCount / 2
    return Math.round(playhead.get() / stepFrameCount) * stepFrameCount
  })
  const trimmedIndex = useWorkletState(() => {
    'worklet'
    return trim.get()?.index ?? -1
  })
  const drawnRange = {
    startFrame: centerFrame - viewportFrameCount,
    endFrame: centerFrame + viewportFrameCount,
  }
  const rulerRange = {
    startFrame: Math.max(0, drawnRange.startFrame),
    endFrame: Math.min(drawnRange.endFrame, frameCount),
  }
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: originX.get() }],
  }))

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
      {listRulerMarks(rulerRange, geometry.drawnFrameWidth).map((mark) => (
        <RulerMark
          key={mark.timeSec}
          {...mark}
          frameWidth={geometry.frameWidth}
        />
      ))}
      {segments.map((scheduledSegment, index) => {
        // A trim can reveal footage outside the segment.
        const { startFrame, endFrame } =
          index === trimmedIndex ? drawnRange : scheduledSegment
        return (
          <SegmentBlock
            key={scheduledSegment.segment.id}
            index={index}
            scheduledSegment={scheduledSegment}
            clip={draft.context.clips[scheduledSegment.segment.clip_id]}
            geometry={geometry}
            drawnStartFrame={clamp(drawnRange.startFrame, startFrame, endFrame)}
            drawnEndFrame={clamp(drawnRange.endFrame, startFrame, endFrame)}
            commands={commands}
          />
        )
      })}
      {lines.map((scheduledLine, index) => (
        <LineBlock
          key={scheduledLine.line.id}
          index={index}
          line={scheduledLine.line}
          geometry={geometry}
          isDrawn={areOverlapping(scheduledLine, drawnRange)}
          isPending={draft.pendingLineIds.includes(scheduledLine.line.id)}
          isCutOff={scheduledLine.endFrame > frameCount}
          isMuted={draft.timeline.is_voiceover_muted}
          commands={commands}
        />
      ))}
    </Animated.View>
  )
})
