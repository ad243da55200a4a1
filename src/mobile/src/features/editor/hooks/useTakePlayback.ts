import { useCallback, useState } from 'react'
import type { Take } from '@/api/generated/model'
import type { LineInput } from '../edits/lineEdits'
import type { Schedule } from '../timeline/schedule'
import { useOnLeave } from './useOnLeave'

export type TakePlayback = {
  lineId: string | undefined
  take: Take | undefined
  isPaused: boolean
  /** Resumes a paused line. A line that is being re-voiced plays when its take arrives. */
  playLine: (line: LineInput) => void
  pause: () => void
  stop: () => void
}

export function useTakePlayback(schedule: Schedule): TakePlayback {
  const [requestedLine, setRequestedLine] = useState<LineInput | null>(null)
  const [isPaused, setIsPaused] = useState(false)
  const stop = useCallback(() => setRequestedLine(null), [])
  useOnLeave(stop)

  const currentLine = schedule.lines
    .map(({ line }) => line)
    .find(
      ({ id, text }) => id === requestedLine?.id && text === requestedLine.text
    )
  return {
    lineId: currentLine?.id,
    take: currentLine?.take,
    isPaused,
    playLine: (line) => {
      setRequestedLine(line)
      setIsPaused(false)
    },
    pause: () => setIsPaused(true),
    stop,
  }
}
