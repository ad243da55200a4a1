import {
  clamp,
  type DerivedValue,
  useDerivedValue,
} from 'react-native-reanimated'
import type { Clip, Rectangle } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { computeCrop } from '../timeline/crop'
import type { ScheduledSegment } from '../timeline/schedule'
import type { Playback } from './usePlayback'

/** Returns the part of `clip` that the segment shows at the playhead. */
export function useSegmentCrop(
  { playhead }: Playback,
  { segment, startFrame, endFrame }: ScheduledSegment,
  clip: Clip
): DerivedValue<Rectangle> {
  const keyframes = useConfig().motion_keyframes[segment.motion_preset]
  const aspectRatio = clip.width / clip.height
  return useDerivedValue(() => {
    const progress = (playhead.get() - startFrame) / (endFrame - 1 - startFrame)
    return computeCrop(segment, keyframes, aspectRatio, clamp(progress, 0, 1))
  })
}
