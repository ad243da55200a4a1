import { createEmitter } from './createEmitter'
import type { NotificationTarget, PushService } from './types'

export interface TapQueue {
  addTap: (deliveryId: string, target: NotificationTarget) => void
  subscribe: PushService['onOpen']
  consumePendingTap: () => NotificationTarget | null
}

/**
 * Reports each notification tap once. A tap that launches the app can arrive
 * as an event, as the initial notification or as both, and before the app has
 * subscribed, so the latest unreported tap is held for `consumePendingTap`.
 */
export function createTapQueue(): TapQueue {
  const taps = createEmitter<NotificationTarget>()
  const seenDeliveryIds = new Set<string>()
  let pendingTarget: NotificationTarget | null = null

  return {
    subscribe: taps.subscribe,
    addTap: (deliveryId, target) => {
      if (seenDeliveryIds.has(deliveryId)) {
        return
      }
      seenDeliveryIds.add(deliveryId)
      if (taps.hasListeners()) {
        taps.emit(target)
      } else {
        pendingTarget = target
      }
    },
    consumePendingTap: () => {
      const target = pendingTarget
      pendingTarget = null
      return target
    },
  }
}
