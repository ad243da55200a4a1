import { v4 as createUuid } from 'uuid'
import type {
  Ad,
  Angle,
  Clip,
  Product,
  Project,
  Segment,
  VoiceLine,
} from '@/api/generated/model'
import { buildTake } from './sampleTake'
import type { SampleMedia } from './types'

const SEGMENT_DURATION_MS = 2500

const VARIANTS: { angle: Angle; hook: string }[] = [
  { angle: 'problem_and_fix', hook: 'Still looking for the one?' },
  { angle: 'three_reasons', hook: 'Three reasons to switch.' },
  { angle: 'close_up', hook: 'Take a closer look.' },
  { angle: 'daily_routine', hook: 'Start your day with this.' },
  { angle: 'gift', hook: 'Need a gift idea?' },
]

type ProjectRecord = Omit<Project, 'ads'>
type ScriptLine = Pick<VoiceLine, 'text' | 'role' | 'source_field'>

function buildScript(hook: string, product: Product): ScriptLine[] {
  const keyPointLines = product.key_points
    .slice(0, 3)
    .map((keyPoint): ScriptLine => ({
      text: `${keyPoint}.`,
      role: 'body',
      source_field: 'key_points',
    }))
  return [
    { text: hook, role: 'hook', source_field: null },
    {
      text: `Meet ${product.short_name || product.suggested_short_name}.`,
      role: 'body',
      source_field: 'name',
    },
    ...keyPointLines,
    { text: 'Tap to get yours.', role: 'call_to_action', source_field: null },
  ]
}

function buildSegments(project: ProjectRecord, adIndex: number): Segment[] {
  const segments: Segment[] = []
  let totalMs = 0
  while (totalMs < project.target_length_sec * 1000) {
    const clip =
      project.clips[(adIndex + segments.length) % project.clips.length]
    const durationMs = Math.min(SEGMENT_DURATION_MS, clip.out_ms - clip.in_ms)
    segments.push({
      ...clip,
      id: createUuid(),
      out_ms: clip.in_ms + durationMs,
      speed: 1,
      is_talking: false,
      motion_preset: segments.length % 2 === 0 ? 'slowZoomIn' : 'zoomOut',
      zoom: 1,
      focus_x: null,
      focus_y: null,
      overlay_text: segments.length === 0 ? VARIANTS[adIndex].hook : null,
      overlay_position: 'top',
      overlay_style: 'label',
    })
    totalMs += durationMs
  }
  return segments
}

type AdInput = {
  project: ProjectRecord
  product: Product
  clips: Clip[]
  media: SampleMedia
}

/** Builds the queued variant `index` of a project, with a fixed script. */
export function buildAd(
  { project, product, clips, media }: AdInput,
  index: number
): Ad {
  const segments = buildSegments(project, index)
  const voiceLines = buildScript(VARIANTS[index].hook, product).map(
    (line, lineIndex): VoiceLine => ({
      ...line,
      id: createUuid(),
      segment_id: segments[lineIndex].id,
      state: 'ready',
      take: buildTake(line.text, project.voice_id, media),
    })
  )
  return {
    ...VARIANTS[index],
    id: createUuid(),
    project_id: project.id,
    index,
    state: 'queued',
    progress_percent: 0,
    error_code: null,
    refunded_credits: 0,
    script_approved: false,
    render_version: 0,
    is_render_outdated: false,
    video_url: null,
    thumbnail_url: clips[index % clips.length].thumbnail_url,
    duration_ms: null,
    exported_at: null,
    product_id: product.id,
    product_name: product.name,
    target_length_sec: project.target_length_sec,
    voice_id: project.voice_id,
    voice: project.voice,
    caption: '',
    caption_state: null,
    checks: null,
    timeline_version: 1,
    rendered_timeline_version: 0,
    subtitle_style: project.include_subtitles ? project.subtitle_style : null,
    can_revert: true,
    is_voiceover_muted: false,
    segments,
    voice_lines: voiceLines,
    clips,
  }
}
