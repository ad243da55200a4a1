import Film from 'lucide-react-native/icons/film'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import {
  Filmstrip,
  FILMSTRIP_FRAME_ASPECT_RATIO,
} from '@/features/clips/components/Filmstrip'
import { useServices } from '@/services/ServicesContext'
import { updateDraftClip } from '../draftClipActions'
import { type FootageItem, getCropCenterX } from '../utils/footage'
import type { TrimEdge, TrimRange } from '../utils/trimRange'
import { FootageThumbnail } from './FootageThumbnail'
import { TrimOverlay } from './TrimOverlay'

const HEIGHT = 52
const FRAME_WIDTH = Math.round(HEIGHT * FILMSTRIP_FRAME_ASPECT_RATIO)

export type TrimDrag = { range: TrimRange; edge: TrimEdge }

type TrimBarProps = {
  item: FootageItem
  width: number
  playheadMs?: SharedValue<number>
  /** Receives null when the drag ends and its range is stored in the draft. */
  onDrag: (drag: TrimDrag | null) => void
}

export function TrimBar({ item, width, playheadMs, onDrag }: TrimBarProps) {
  const { haptics } = useServices()
  const colors = useColors()
  const { clip, trim } = item

  function storeRange(range: TrimRange): void {
    haptics.trigger('selection')
    updateDraftClip(item.selection.clipId, {
      inMs: range.inMs,
      outMs: range.outMs === trim?.durationMs ? null : range.outMs,
    })
    onDrag(null)
  }

  return (
    <View style={{ width }}>
      <View style={[styles.strip, { backgroundColor: colors.surfaceVariant }]}>
        {item.upload?.asset === null && (
          <Film
            size={20}
            color={colors.textSecondary}
            style={styles.placeholder}
          />
        )}
        {clip?.filmstrip_url ? (
          <Filmstrip
            clip={clip}
            inMs={0}
            outMs={clip.duration_ms}
            width={width}
            height={HEIGHT}
            centerX={getCropCenterX(item)}
          />
        ) : (
          Array.from({ length: Math.ceil(width / FRAME_WIDTH) }, (_, index) => (
            <FootageThumbnail key={index} item={item} style={styles.frame} />
          ))
        )}
      </View>
      {trim && (
        <TrimOverlay
          clipName={item.name}
          trim={trim}
          playheadMs={playheadMs}
          width={width}
          onDrag={(range, edge) => onDrag({ range, edge })}
          onChange={storeRange}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: HEIGHT,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  // A recording has no picture until the server has made its filmstrip.
  placeholder: { margin: 'auto' },
  frame: { width: FRAME_WIDTH, opacity: 0.6 },
})
