import { sumBy } from 'es-toolkit'
import type { Ad, AdState } from '@/api/generated/model'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import type { ApiRequest } from './types'

const FASTEST_STEP_PERCENT = 14

function getGenerationStage(progressPercent: number): AdState {
  if (progressPercent < 20) {
    return 'scripting'
  }
  return progressPercent < 40 ? 'voicing' : 'rendering'
}

/** Marks `ad` as rendered. Its video is its first clip, as nothing is encoded. */
export function finishRender(ad: Ad): void {
  const openingClip = ad.clips.find(
    (clip) => clip.id === ad.segments[0].clip_id
  )
  const durationMs = sumBy(
    ad.segments,
    (segment) => (segment.out_ms - segment.in_ms) / segment.speed
  )
  Object.assign(ad, {
    state: 'ready',
    progress_percent: 100,
    render_version: ad.render_version + 1,
    rendered_timeline_version: ad.timeline_version,
    is_render_outdated: false,
    video_url: openingClip?.original_url ?? null,
    duration_ms: durationMs,
    checks: {
      duration_ms: durationMs,
      width: 1080,
      height: 1920,
      hook_end_ms: ad.voice_lines[0]?.take?.duration_ms ?? null,
      first_cut_ms: ad.segments[0].out_ms - ad.segments[0].in_ms,
      has_text_in_first_frame: ad.segments[0].overlay_text !== null,
      has_subtitles: ad.subtitle_style !== null,
      has_end_card: ad.segments[ad.segments.length - 1].overlay_text !== null,
      is_text_in_safe_area: true,
    },
  } satisfies Partial<Ad>)
}

/** Moves a running `ad` to ready in timed steps. Later variants are slower. */
export function advanceAd(
  ad: Ad,
  request: Pick<ApiRequest, 'options' | 'scheduleStep'>
): void {
  if (!isAdRunning(ad)) {
    return
  }
  request.scheduleStep(() => {
    ad.progress_percent += FASTEST_STEP_PERCENT - 2 * ad.index
    if (ad.progress_percent >= 100) {
      finishRender(ad)
      request.options.onAdReady?.({ projectId: ad.project_id, adId: ad.id })
    } else if (ad.render_version === 0) {
      ad.state = getGenerationStage(ad.progress_percent)
    }
    advanceAd(ad, request)
  })
}
