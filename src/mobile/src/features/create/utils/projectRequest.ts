import type {
  NewProjectRequest,
  Project,
  ProjectClipRequest,
} from '@/api/generated/model'
import type { DraftClip, DraftOptions } from '../draftStore'
import { type FootageItem, isTalkingClip, keepsOriginalSound } from './footage'

/** Returns null until the server has every clip of `items`. */
export function buildProjectRequest(
  productId: string,
  items: FootageItem[],
  options: DraftOptions & { voiceId: string }
): NewProjectRequest | null {
  const clips: ProjectClipRequest[] = []
  for (const item of items) {
    if (item.upload || !item.trim) {
      return null
    }
    clips.push({
      clip_id: item.selection.clipId,
      in_ms: item.trim.inMs,
      out_ms: item.trim.outMs,
      keep_original_sound: keepsOriginalSound(item),
      is_talking: isTalkingClip(item),
      follow_product: item.selection.followProduct,
    })
  }
  return {
    product_id: productId,
    clips,
    variant_count: options.variantCount,
    target_length_sec: options.targetLengthSec,
    voice_id: options.voiceId,
    include_subtitles: options.includeSubtitles,
    subtitle_style: options.subtitleStyle,
  }
}

export function getProjectClips(project: Project): DraftClip[] {
  return project.clips.map((clip) => ({
    clipId: clip.clip_id,
    inMs: clip.in_ms,
    outMs: clip.out_ms,
    keepOriginalSound: clip.keep_original_sound,
    isTalking: clip.is_talking,
    followProduct: clip.follow_product,
  }))
}

export function getProjectOptions(project: Project): DraftOptions {
  return {
    variantCount: project.variant_count,
    targetLengthSec: project.target_length_sec,
    voiceId: project.voice_id,
    includeSubtitles: project.include_subtitles,
    subtitleStyle: project.subtitle_style,
  }
}
