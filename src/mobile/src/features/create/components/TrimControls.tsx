import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { trimDraftClip } from '../draftClipActions'
import type { FootageItem } from '../utils/footage'
import {
  computeZoomRange,
  type TrimChange,
  type TrimRange,
} from '../utils/trimRange'
import { TrimBar } from './TrimBar'
import { TrimStepper } from './TrimStepper'

const MIN_ZOOMABLE_DURATION_MS = 15_000
const ZOOM_BUTTON_GAP = spacing.md

type TrimControlsProps = {
  item: FootageItem
  trim: NonNullable<FootageItem['trim']>
  playheadMs: SharedValue<number>
  onDrag: (drag: TrimChange | null) => void
  onChange: (change: TrimChange) => void
}

/** A trim bar that zooms in on the edge moved last, and a stepper for each edge. */
export function TrimControls({
  item,
  trim,
  playheadMs,
  onDrag,
  onChange,
}: TrimControlsProps) {
  const { t } = useTranslation('create')
  const [lastEdgeMs, setLastEdgeMs] = useState(trim.inMs)
  const [zoomRange, setZoomRange] = useState<TrimRange>()
  const canZoom = trim.durationMs >= MIN_ZOOMABLE_DURATION_MS
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg

  function zoomTo(timeMs: number): void {
    setZoomRange(computeZoomRange(timeMs, trim.durationMs))
  }

  function handleChange(change: TrimChange): void {
    const timeMs = change.range[change.edge]
    setLastEdgeMs(timeMs)
    if (zoomRange && (timeMs <= zoomRange.inMs || timeMs >= zoomRange.outMs)) {
      zoomTo(timeMs)
    }
    onChange(change)
  }

  function handleStep(change: TrimChange): void {
    trimDraftClip(item, change.range)
    handleChange(change)
  }

  return (
    <>
      <View style={styles.barRow}>
        <TrimBar
          item={item}
          width={rowWidth - (canZoom ? MIN_TOUCH_SIZE + ZOOM_BUTTON_GAP : 0)}
          visibleRange={zoomRange}
          playheadMs={playheadMs}
          onDrag={onDrag}
          onChange={handleChange}
        />
        {canZoom && (
          <IconButton
            icon={zoomRange ? ZoomOut : ZoomIn}
            variant={zoomRange ? 'primary' : 'tonal'}
            label={t(
              zoomRange ? 'footage.trim.zoomOut' : 'footage.trim.zoomIn'
            )}
            onPress={() =>
              zoomRange ? setZoomRange(undefined) : zoomTo(lastEdgeMs)
            }
          />
        )}
      </View>
      <View style={styles.steppers}>
        <TrimStepper edge="inMs" trim={trim} onChange={handleStep} />
        <TrimStepper edge="outMs" trim={trim} onChange={handleStep} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  barRow: { flexDirection: 'row', alignItems: 'center', gap: ZOOM_BUTTON_GAP },
  steppers: { flexDirection: 'row', gap: spacing.sm },
})
