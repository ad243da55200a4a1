import type { Ad, Clip, Config, Take, VoiceLine } from '@/api/generated/model'

/** A voice line without its take, which `findTake` derives from text and voice. */
export type TimelineLine = Omit<VoiceLine, 'take' | 'state'>

/** Everything about an ad that the editor can change. */
export type Timeline = Pick<
  Ad,
  'segments' | 'subtitle_style' | 'is_voiceover_muted' | 'voice_id'
> & { voice_lines: TimelineLine[] }

export type TimelineEdit = (timeline: Timeline) => Timeline

/** The media and the rules that a timeline refers to. */
export type TimelineContext = {
  /** A deleted clip is absent. */
  clips: Partial<Record<string, Clip>>
  takes: Take[]
  limits: Config['limits']
  targetLengthSec: number
}

/** Output frames from `startFrame` to `endFrame` (exclusive). */
export type FrameRange = { startFrame: number; endFrame: number }

export type TrimEdge = 'start' | 'end'
