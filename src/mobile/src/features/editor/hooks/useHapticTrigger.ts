import { useCallback } from 'react'
import { useServices } from '@/services/ServicesContext'
import type { HapticEffect } from '@/services/types'

/** Returns a function that worklets can pass to `scheduleOnRN`. */
export function useHapticTrigger(): (effect: HapticEffect) => void {
  const { haptics } = useServices()
  return useCallback((effect) => haptics.trigger(effect), [haptics])
}
