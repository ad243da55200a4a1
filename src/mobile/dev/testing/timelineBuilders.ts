import type { Clip, Segment, Take } from '@/api/generated/model'
import { DEFAULT_SEGMENT_FIELDS } from '@/features/editor/edits/sequenceEdits'
import type {
  Timeline,
  TimelineContext,
  TimelineLine,
} from '@/features/editor/timeline/types'
import { config } from '../api/records'
import { buildTake } from '../api/sampleTake'
import { TEST_MEDIA } from './testMedia'

const VOICE_ID = 'voice'

export function buildClip(fields: Partial<Clip> = {}): Clip {
  return { id: 'clip', duration_ms: 10_000, has_audio: true, ...fields } as Clip
}

/** Builds a segment of the first 2 s of the clip `clip`. */
export function buildSegment(
  id: string,
  fields: Partial<Segment> = {}
): Segment {
  return {
    ...DEFAULT_SEGMENT_FIELDS,
    id,
    clip_id: 'clip',
    in_ms: 0,
    out_ms: 2000,
    ...fields,
  }
}

/** Builds a line whose text is its `id`. */
export function buildLine(id: string, segmentId: string): TimelineLine {
  return {
    id,
    segment_id: segmentId,
    text: id,
    role: 'body',
    source_field: 'description',
  }
}

export function buildTimedTake(text: string, durationMs: number): Take {
  return { ...buildTake(text, VOICE_ID, TEST_MEDIA), duration_ms: durationMs }
}

export function buildTimeline(
  segments: Segment[],
  lines: TimelineLine[] = []
): Timeline {
  return {
    segments,
    voice_lines: lines,
    subtitle_style: 'pop',
    is_voiceover_muted: false,
    voice_id: VOICE_ID,
  }
}

/** Builds the context of a 5 s ad, whose length may be 4 to 6 s, with one 10 s clip. */
export function buildContext(
  fields: Partial<TimelineContext> = {}
): TimelineContext {
  return {
    clips: { clip: buildClip() },
    takes: [],
    limits: config.limits,
    targetLengthSec: 5,
    ...fields,
  }
}

export function listRanges(timeline: Timeline): number[][] {
  return timeline.segments.map((segment) => [segment.in_ms, segment.out_ms])
}
