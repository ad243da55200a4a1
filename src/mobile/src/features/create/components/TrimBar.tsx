import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'
import { useServices } from '@/services/ServicesContext'
import { trimDraftClip } from '../draftClipActions'
import type { FootageItem } from '../utils/footage'
import type { TrimChange, TrimRange } from '../utils/trimRange'
import { FootageFrames } from './FootageFrames'
import { TrimOverlay } from './TrimOverlay'

type TrimBarProps = PropsWithChildren<{
  item: FootageItem
  width: number
  /** The part of the clip that fills `width`. The default is the whole clip. */
  visibleRange?: TrimRange
  playheadMs?: SharedValue<number>
  /** Receives null when the drag ends. */
  onDrag: (drag: TrimChange | null) => void
  /** Is called once the range is stored in the draft. */
  onChange?: (change: TrimChange) => void
}>

/** `children` are drawn between the frames and the handles. */
export function TrimBar({
  item,
  width,
  visibleRange,
  playheadMs,
  onDrag,
  onChange,
  children,
}: TrimBarProps) {
  const { haptics } = useServices()
  const { trim } = item

  function storeChange(change: TrimChange): void {
    haptics.trigger('selection')
    trimDraftClip(item, change.range)
    onDrag(null)
    onChange?.(change)
  }

  return (
    <View style={{ width }}>
      <FootageFrames item={item} width={width} visibleRange={visibleRange} />
      {children}
      {trim && (
        <TrimOverlay
          clipName={item.name}
          trim={trim}
          visibleRange={visibleRange ?? { inMs: 0, outMs: trim.durationMs }}
          playheadMs={playheadMs}
          width={width}
          onDrag={onDrag}
          onChange={storeChange}
        />
      )}
    </View>
  )
}
