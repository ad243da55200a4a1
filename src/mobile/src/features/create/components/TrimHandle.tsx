import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { MIN_TOUCH_SIZE, radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { formatSeconds } from '@/utils/formatTime'
import {
  moveTrimEdge,
  type TrimBounds,
  type TrimChange,
  type TrimEdge,
  type TrimRange,
} from '../utils/trimRange'

export const HANDLE_WIDTH = 14

const ACCESSIBILITY_STEP_MS = 500
// The touch target reaches this far into the range, and the rest outwards.
const TARGET_INSET = 10

type TrimHandleProps = {
  edge: TrimEdge
  label: string
  trim: TrimRange & TrimBounds
  /** The range on screen, which leads `trim` during a drag. */
  displayedRange: SharedValue<TrimRange>
  visibleRange: TrimRange
  pixelsPerMs: number
  onDrag: (change: TrimChange) => void
  onChange: (change: TrimChange) => void
}

export function TrimHandle({
  edge,
  label,
  trim,
  displayedRange,
  visibleRange: { inMs: visibleInMs, outMs: visibleOutMs },
  pixelsPerMs,
  onDrag,
  onChange,
}: TrimHandleProps) {
  const colors = useColors()
  const dragStartMs = useSharedValue(0)
  const targetOffset =
    HANDLE_WIDTH +
    (edge === 'inMs' ? TARGET_INSET - MIN_TOUCH_SIZE : -TARGET_INSET)

  const gesture = usePanGesture({
    activeOffsetX: [-3, 3],
    failOffsetY: [-12, 12],
    onActivate: () => {
      'worklet'
      dragStartMs.set(displayedRange.get()[edge])
    },
    onUpdate: (event) => {
      'worklet'
      const timeMs = clamp(
        dragStartMs.get() + event.translationX / pixelsPerMs,
        visibleInMs,
        visibleOutMs
      )
      const range = moveTrimEdge(displayedRange.get(), edge, timeMs, trim)
      displayedRange.set(range)
      scheduleOnRN(onDrag, { range, edge })
    },
    onDeactivate: () => {
      'worklet'
      scheduleOnRN(onChange, { range: displayedRange.get(), edge })
    },
  })
  const positionStyle = useAnimatedStyle(() => {
    const offsetMs = displayedRange.get()[edge] - visibleInMs
    return {
      transform: [{ translateX: offsetMs * pixelsPerMs + targetOffset }],
    }
  })

  function moveEdgeBy(offsetMs: number): void {
    const range = moveTrimEdge(trim, edge, trim[edge] + offsetMs, trim)
    onChange({ range, edge })
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={trim.durationMs}
        aria-valuenow={trim[edge]}
        aria-valuetext={formatSeconds(trim[edge])}
        {...buildAccessibilityActions([
          {
            name: 'increment',
            onAction: () => moveEdgeBy(ACCESSIBILITY_STEP_MS),
          },
          {
            name: 'decrement',
            onAction: () => moveEdgeBy(-ACCESSIBILITY_STEP_MS),
          },
        ])}
        style={[styles.target, positionStyle]}
      >
        <View
          style={[
            styles.handle,
            styles[edge],
            { backgroundColor: colors.accent },
          ]}
        >
          <View style={[styles.grip, { backgroundColor: colors.onAccent }]} />
        </View>
      </Animated.View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_SIZE },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inMs: {
    right: TARGET_INSET,
    borderTopLeftRadius: radius.thumbnail,
    borderBottomLeftRadius: radius.thumbnail,
  },
  outMs: {
    left: TARGET_INSET,
    borderTopRightRadius: radius.thumbnail,
    borderBottomRightRadius: radius.thumbnail,
  },
  grip: { width: 2, height: 16, borderRadius: 1 },
})
