import { useMemo } from 'react'
import type { Segment, TextStyleName } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import type { Playback } from '../../hooks/usePlayback'
import { useWorkletState } from '../../hooks/useWorkletState'
import { findLastStartIndex } from '../../timeline/frames'
import type { Schedule } from '../../timeline/schedule'
import { scheduleCues } from '../../timeline/subtitles'
import { fitTextBlock, getSubtitlePosition } from '../../timeline/textLayout'
import { TextStack } from './TextStack'

type SubtitleLayerProps = {
  schedule: Schedule
  segment: Segment
  styleName: TextStyleName
  playback: Playback
  scale: number
}

export function SubtitleLayer({
  schedule,
  segment,
  styleName,
  playback: { playhead, trim },
  scale,
}: SubtitleLayerProps) {
  const { text_styles: textStyles, text_boxes: textBoxes } = useConfig()
  const cues = useMemo(() => scheduleCues(schedule), [schedule])
  const changeFrames = useMemo(
    () =>
      cues.flatMap((cue) => [
        cue.startFrame,
        ...cue.wordStartFrames,
        cue.endFrame,
      ]),
    [cues]
  )
  const frame = useWorkletState(() => {
    'worklet'
    // During a trim, the picture is not the one at the playhead.
    const position = trim.get() ? -1 : playhead.get()
    return changeFrames[findLastStartIndex(changeFrames, position)] ?? -1
  })

  const cue = cues.find(
    ({ startFrame, endFrame }) => startFrame <= frame && frame < endFrame
  )
  if (!cue) {
    return null
  }
  // Fitting to the bottom box keeps a cue's size when an overlay displaces it.
  const block = fitTextBlock(
    cue.words.join(' '),
    textStyles[styleName],
    textBoxes.bottom
  )
  return (
    <TextStack
      blocks={[block]}
      box={textBoxes[getSubtitlePosition(segment)]}
      scale={scale}
      highlightedWordIndex={Math.max(
        0,
        findLastStartIndex(cue.wordStartFrames, frame)
      )}
    />
  )
}
