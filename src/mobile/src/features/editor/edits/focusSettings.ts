import type { Clip, Segment } from '@/api/generated/model'
import { OUTPUT_ASPECT_RATIO } from '../timeline/frames'

const ASPECT_RATIO_TOLERANCE = 0.01

type Focus = Pick<Segment, 'focus_x' | 'focus_y'>
type FocusSettings = Partial<
  Focus & Pick<Segment, 'follow_product' | 'motion_preset'>
>

/** Returns the position of the product that the server detected in `clip`. */
export function getDetectedFocus(clip: Clip | undefined): Focus {
  return { focus_x: clip?.focus_x ?? 0.5, focus_y: clip?.focus_y ?? 0.5 }
}

/** Whether the 9:16 output leaves out a part of the clip's frame. */
export function isClipCropped(clip: Clip): boolean {
  return (
    Math.abs(clip.width / clip.height - OUTPUT_ASPECT_RATIO) >
    ASPECT_RATIO_TOLERANCE
  )
}

/** Turning AI zoom on also sets a zoom preset on a segment without motion. */
export function buildAiZoomSettings(
  segment: Segment,
  clip: Clip | undefined,
  isOn: boolean
): FocusSettings {
  if (!isOn) {
    return { focus_x: null, focus_y: null, follow_product: false }
  }
  const isStatic = segment.motion_preset === 'none'
  return {
    ...getDetectedFocus(clip),
    motion_preset: isStatic ? 'slowZoomIn' : segment.motion_preset,
  }
}

export function buildFollowSettings(clip: Clip, isOn: boolean): FocusSettings {
  return isOn
    ? { ...getDetectedFocus(clip), follow_product: true }
    : { follow_product: false }
}
