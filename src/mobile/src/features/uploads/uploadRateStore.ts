import { create } from 'zustand'

/** The rate of the latest upload. Null until a chunk has been confirmed. */
export const useUploadRateStore = create<{ bytesPerSec: number | null }>(
  () => ({ bytesPerSec: null })
)

/** Returns a function that stores the mean rate since its first call. */
export function createRateRecorder(): (sentBytes: number) => void {
  let start: { timeMs: number; sentBytes: number } | undefined
  return (sentBytes) => {
    start ??= { timeMs: Date.now(), sentBytes }
    const elapsedSec = (Date.now() - start.timeMs) / 1000
    if (elapsedSec > 0 && sentBytes > start.sentBytes) {
      useUploadRateStore.setState({
        bytesPerSec: (sentBytes - start.sentBytes) / elapsedSec,
      })
    }
  }
}
