import { create } from 'zustand'

type ToastTone = 'success' | 'error' | 'info'

type ToastState = {
  /** Increases with each toast, so that a repeated message restarts the timer. */
  sequenceNumber: number
  message: string
  tone: ToastTone
  isVisible: boolean
}

export const useToastStore = create<ToastState>(() => ({
  sequenceNumber: 0,
  message: '',
  tone: 'success',
  isVisible: false,
}))

export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState(({ sequenceNumber }) => ({
    sequenceNumber: sequenceNumber + 1,
    message,
    tone,
    isVisible: true,
  }))
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false })
}
