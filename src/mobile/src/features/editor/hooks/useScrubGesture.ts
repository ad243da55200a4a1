import { type PanGesture, usePanGesture } from 'react-native-gesture-handler'
import {
  cancelAnimation,
  clamp,
  type SharedValue,
  withDecay,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useHapticTrigger } from './useHapticTrigger'
import { getLastPosition, type Playback } from './usePlayback'

const ACTIVATION_DISTANCE = 6
const MIN_FLING_PIXELS_PER_SECOND = 250

/** Drags the tracks under the fixed playhead. */
export function useScrubGesture(
  { playhead, pause }: Playback,
  frameWidth: SharedValue<number>,
  frameCount: number
): PanGesture {
  const triggerHaptic = useHapticTrigger()
  const lastPosition = getLastPosition(frameCount)

  return usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: () => {
      'worklet'
      cancelAnimation(playhead)
      scheduleOnRN(pause)
    },
    onUpdate: ({ changeX }) => {
      'worklet'
      const requestedPosition = playhead.get() - changeX / frameWidth.get()
      const position = clamp(requestedPosition, 0, lastPosition)
      if (position !== requestedPosition && position !== playhead.get()) {
        scheduleOnRN(triggerHaptic, 'impact')
      }
      playhead.set(position)
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet'
      if (!canceled && Math.abs(velocityX) > MIN_FLING_PIXELS_PER_SECOND) {
        playhead.set(
          withDecay({
            velocity: -velocityX / frameWidth.get(),
            clamp: [0, lastPosition],
          })
        )
      }
    },
  })
}
