export type HapticEffect =
  'selection' | 'impact' | 'success' | 'warning' | 'error'

export interface HapticsService {
  trigger: (effect: HapticEffect) => void
}
