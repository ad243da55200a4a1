import { Easing } from 'react-native-reanimated'
import { MOTION_DURATION_MS } from './theme'

/** For `withTiming`, which skips the animation under reduced motion. */
export const MOTION_TIMING = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
}
