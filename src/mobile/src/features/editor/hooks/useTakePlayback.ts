import { useCallback, useState } from 'react'
import type { Take } from '@/api/generated/model'
import type { LineInput } from '../edits/lineEdits'
import type { Schedule } from '../timeline/schedule'
import { useOnLeave } from './useOnLeave'

export type TakePlayback = {
  lineId: string | undefined
  take: Take | undefined
  /** A line that is being re-voiced plays when its take arrives. */
  playLine: (line: LineInput) => void
  stop: () => void
}

export function useTakePlayback(schedule: Schedule): TakePlayback {
  const [requestedLine, setRequestedLine] = useState<LineInput | null>(null)
  const stop = useCallback(() => setRequestedLine(null), [])
  useOnLeave(stop)

  const playingLine = schedule.lines
    .map(({ line }) => line)
    .find(
      ({ id, text }) => id === requestedLine?.id && text === requestedLine.text
    )
  return {
    lineId: playingLine?.id,
    take: playingLine?.take,
    playLine: setRequestedLine,
    stop,
  }
}
