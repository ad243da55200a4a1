import Film from 'lucide-react-native/icons/film'
import { StyleSheet, View } from 'react-native'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import {
  Filmstrip,
  FILMSTRIP_FRAME_ASPECT_RATIO,
} from '@/features/clips/components/Filmstrip'
import { type FootageItem, getCropCenterX } from '../utils/footage'
import type { TrimRange } from '../utils/trimRange'
import { FootageThumbnail } from './FootageThumbnail'

const HEIGHT = 52
const FRAME_WIDTH = Math.round(HEIGHT * FILMSTRIP_FRAME_ASPECT_RATIO)

type FootageFramesProps = {
  item: FootageItem
  width: number
  visibleRange: TrimRange | undefined
}

/** The server's filmstrip of a clip, or its repeated thumbnail until that exists. */
export function FootageFrames({
  item,
  width,
  visibleRange,
}: FootageFramesProps) {
  const colors = useColors()
  const { clip, selection } = item
  return (
    <View style={[styles.strip, { backgroundColor: colors.surfaceVariant }]}>
      {!selection.assetId && !clip?.thumbnail_url && (
        <Film
          size={20}
          color={colors.textSecondary}
          style={styles.placeholder}
        />
      )}
      {clip?.filmstrip_url ? (
        <Filmstrip
          clip={clip}
          inMs={visibleRange?.inMs ?? 0}
          outMs={visibleRange?.outMs ?? clip.duration_ms}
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
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: HEIGHT,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  placeholder: { margin: 'auto' },
  frame: { width: FRAME_WIDTH, opacity: 0.6 },
})
