import { useState } from 'react'
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler'
import {
  clamp,
  type SharedValue,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useHapticTrigger } from './useHapticTrigger'

export const LONG_PRESS_DURATION_MS = 350
/** The distance between the tiles that stand for segments during a reorder. */
export const TILE_STEP = 54

export type ReorderDrag = {
  pointerX: number
  translationX: number
  /** The position of the first tile in the timeline's viewport. */
  stripX: number
}

type Reorder = {
  gesture: PanGesture
  drag: SharedValue<ReorderDrag>
  /** Null while no segment is being dragged. */
  draggedIndex: number | null
}

type ReorderOptions = {
  segmentCount: number
  /** A worklet that returns the index of the segment at `x`, or -1. */
  findSegmentIndex: (x: number) => number
  onMove: (fromIndex: number, toIndex: number) => void
}

export function getDropIndex(
  { pointerX, stripX }: ReorderDrag,
  segmentCount: number
): number {
  'worklet'
  return clamp(Math.floor((pointerX - stripX) / TILE_STEP), 0, segmentCount - 1)
}

export function useReorderGesture({
  segmentCount,
  findSegmentIndex,
  onMove,
}: ReorderOptions): Reorder {
  const triggerHaptic = useHapticTrigger()
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null)
  const fromIndex = useSharedValue(-1)
  const drag = useSharedValue<ReorderDrag>({
    pointerX: 0,
    translationX: 0,
    stripX: 0,
  })

  const gesture = usePanGesture({
    enabled: segmentCount > 1,
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: ({ x }) => {
      'worklet'
      const index = findSegmentIndex(x)
      fromIndex.set(index)
      if (index !== -1) {
        drag.set({
          pointerX: x,
          translationX: 0,
          stripX: x - (index + 0.5) * TILE_STEP,
        })
        scheduleOnRN(setDraggedIndex, index)
        scheduleOnRN(triggerHaptic, 'impact')
      }
    },
    onUpdate: ({ x, translationX }) => {
      'worklet'
      drag.set({ ...drag.get(), pointerX: x, translationX })
    },
    onDeactivate: ({ canceled }) => {
      'worklet'
      if (fromIndex.get() !== -1 && !canceled) {
        scheduleOnRN(
          onMove,
          fromIndex.get(),
          getDropIndex(drag.get(), segmentCount)
        )
      }
      scheduleOnRN(setDraggedIndex, null)
    },
  })

  return { gesture, drag, draggedIndex }
}
