import type { Unsubscribe } from './types'

export interface Emitter<Value> {
  emit: (value: Value) => void
  hasListeners: () => boolean
  subscribe: (listener: (value: Value) => void) => Unsubscribe
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
  }
}
