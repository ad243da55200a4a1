import { useEffect, useState } from 'react'

/** Counts down from `durationSec` on mount and on each `restartCountdown`. */
export function useCountdown(durationSec: number): {
  remainingSec: number
  restartCountdown: () => void
} {
  const [startTimeMs, setStartTimeMs] = useState(Date.now)
  const [nowMs, setNowMs] = useState(startTimeMs)
  const elapsedSec = Math.floor(Math.max(0, nowMs - startTimeMs) / 1000)
  const isRunning = elapsedSec < durationSec

  useEffect(() => {
    if (!isRunning) {
      return
    }
    const timer = setInterval(() => setNowMs(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [isRunning])

  return {
    remainingSec: Math.max(0, durationSec - elapsedSec),
    restartCountdown: () => setStartTimeMs(Date.now()),
  }
}
