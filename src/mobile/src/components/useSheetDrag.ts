import type { LayoutChangeEvent } from 'react-native'
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler'
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOTION_TIMING } from './motion'

const DISMISS_DISTANCE = 72
const DISMISS_POINTS_PER_SEC = 600
/** How long a released panel waits for `onClose` to start the exit animation. */
const CLOSE_TIMEOUT_MS = 200

/**
 * Moves a sheet's panel with a downward drag, and dismisses it on a long or fast
 * one. `openProgress` is 0 when the panel is off the screen and 1 when it is open.
 */
export function useSheetDrag(
  openProgress: SharedValue<number>,
  onClose: () => void
): {
  dragGesture: PanGesture
  onPanelLayout: (event: LayoutChangeEvent) => void
} {
  const panelHeight = useSharedValue(1)
  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet'
      openProgress.set(clamp(1 - translationY / panelHeight.get(), 0, 1))
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet'
      const reopenAnimation = withTiming(1, MOTION_TIMING)
      if (
        translationY > DISMISS_DISTANCE ||
        velocityY > DISMISS_POINTS_PER_SEC
      ) {
        // The panel returns if `onClose` leaves the sheet open.
        openProgress.set(withDelay(CLOSE_TIMEOUT_MS, reopenAnimation))
        scheduleOnRN(onClose)
      } else {
        openProgress.set(reopenAnimation)
      }
    },
  })

  return {
    dragGesture,
    onPanelLayout: ({ nativeEvent }) =>
      panelHeight.set(nativeEvent.layout.height),
  }
}
