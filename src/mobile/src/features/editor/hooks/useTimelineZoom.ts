import {
  type PinchGesture,
  usePinchGesture,
} from 'react-native-gesture-handler'
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOTION_DURATION_MS } from '@/components/theme'
import { useHapticTrigger } from './useHapticTrigger'
import { useWorkletState } from './useWorkletState'

export const ZOOM_STEP_RATIO = 1.2

const DEFAULT_FRAME_WIDTH = 1.8
const MIN_FRAME_WIDTH = DEFAULT_FRAME_WIDTH / ZOOM_STEP_RATIO ** 10
const MAX_FRAME_WIDTH = DEFAULT_FRAME_WIDTH * ZOOM_STEP_RATIO ** 8

type TimelineZoom = {
  /** Pixels per frame. */
  frameWidth: SharedValue<number>
  /** `frameWidth` rounded to a zoom step. Pictures are drawn at it, then stretched. */
  drawnFrameWidth: number
  gesture: PinchGesture
  zoomBy: (ratio: number) => void
}

function roundToZoomStep(frameWidth: number): number {
  'worklet'
  const stepCount =
    Math.log(frameWidth / DEFAULT_FRAME_WIDTH) / Math.log(ZOOM_STEP_RATIO)
  return DEFAULT_FRAME_WIDTH * ZOOM_STEP_RATIO ** Math.round(stepCount)
}

export function useTimelineZoom(): TimelineZoom {
  const triggerHaptic = useHapticTrigger()
  const frameWidth = useSharedValue(DEFAULT_FRAME_WIDTH)
  const drawnFrameWidth = useWorkletState(() => {
    'worklet'
    return roundToZoomStep(frameWidth.get())
  })

  const zoomBy = (ratio: number) => {
    'worklet'
    const requestedWidth = frameWidth.get() * ratio
    const width = clamp(requestedWidth, MIN_FRAME_WIDTH, MAX_FRAME_WIDTH)
    if (width !== requestedWidth && width !== frameWidth.get()) {
      scheduleOnRN(triggerHaptic, 'impact')
    }
    frameWidth.set(width)
  }

  const gesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet'
      zoomBy(scaleChange)
    },
    onDeactivate: () => {
      'worklet'
      frameWidth.set(
        withTiming(roundToZoomStep(frameWidth.get()), {
          duration: MOTION_DURATION_MS,
        })
      )
    },
  })

  return { frameWidth, drawnFrameWidth, gesture, zoomBy }
}
