import { dropRightWhile } from 'es-toolkit'
import type { Timeline, TimelineEdit } from '../timeline/types'

const MAX_UNDO_COUNT = 200

export type History = {
  past: Timeline[]
  future: Timeline[]
  /** Consecutive edits with the same key, such as keystrokes, undo as one. */
  mergeKey?: string
}

export type HistoryStep = { history: History; timeline: Timeline }

export const EMPTY_HISTORY: History = { past: [], future: [] }

export function recordEdit(
  history: History,
  previousTimeline: Timeline,
  mergeKey?: string
): History {
  if (mergeKey !== undefined && mergeKey === history.mergeKey) {
    return history
  }
  const past = [...history.past, previousTimeline].slice(-MAX_UNDO_COUNT)
  return { past, future: [], mergeKey }
}

/** Applies `edit` to the redo steps, and the latest undo steps, for which `isAffected` holds. */
export function amendHistory(
  history: History,
  isAffected: (timeline: Timeline) => boolean,
  edit: TimelineEdit
): History {
  const earlierSteps = dropRightWhile(history.past, isAffected)
  const affectedSteps = history.past.slice(earlierSteps.length)
  return {
    ...history,
    past: [...earlierSteps, ...affectedSteps.map(edit)],
    future: history.future.map((step) =>
      isAffected(step) ? edit(step) : step
    ),
  }
}

export function undoEdit(step: HistoryStep): HistoryStep {
  const { past, future } = step.history
  if (past.length === 0) {
    return step
  }
  return {
    history: { past: past.slice(0, -1), future: [step.timeline, ...future] },
    timeline: past[past.length - 1],
  }
}

export function redoEdit(step: HistoryStep): HistoryStep {
  const { past, future } = step.history
  if (future.length === 0) {
    return step
  }
  return {
    history: { past: [...past, step.timeline], future: future.slice(1) },
    timeline: future[0],
  }
}
