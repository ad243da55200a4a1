import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated'
import { TILE_STEP } from '../../hooks/useReorderGesture'

const SHIFT_DURATION_MS = 150

type ReorderTileProps = PropsWithChildren<{
  /** The index among the segments that are not being dragged. */
  index: number
  dropIndex: DerivedValue<number>
}>

/** Moves aside to leave a gap at `dropIndex`. */
export function ReorderTile({ index, dropIndex, children }: ReorderTileProps) {
  const positionStyle = useAnimatedStyle(() => {
    const slotIndex = index < dropIndex.get() ? index : index + 1
    return {
      transform: [
        {
          translateX: withTiming(slotIndex * TILE_STEP, {
            duration: SHIFT_DURATION_MS,
          }),
        },
      ],
    }
  })
  return (
    <Animated.View style={[styles.tile, positionStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: 0,
    width: TILE_STEP,
    alignItems: 'center',
  },
})
