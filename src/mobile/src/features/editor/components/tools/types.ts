import type { Clip, Segment } from '@/api/generated/model'
import type { SegmentSettings } from '../../edits/segmentEdits'
import type { AdDraft } from '../../hooks/useAdDraft'

export type SegmentToolProps = {
  draft: AdDraft
  segment: Segment
  /** Undefined when the clip was deleted. */
  clip: Clip | undefined
  onChange: (settings: Partial<SegmentSettings>, mergeKey?: string) => void
  /** Plays the segment from its start, to show a change. */
  onReplay: () => void
}
