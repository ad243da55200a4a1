import { dropRightWhile, isEqual } from 'es-toolkit'
import { create } from 'zustand'
import type { Ad, Clip, Take } from '@/api/generated/model'
import {
  amendHistory,
  EMPTY_HISTORY,
  type History,
  type HistoryStep,
  recordEdit,
} from '../edits/history'
import type { Timeline, TimelineEdit } from '../timeline/types'
import {
  getTimelineDraft,
  listAdIds,
  removeDrafts,
  storeDraft,
} from './draftStore'

type HistoryState = { adId: string | null; history: History }

/** Holds, in memory, the undo history of the ad that was edited last. */
export const useHistoryStore = create<HistoryState>(() => ({
  adId: null,
  history: EMPTY_HISTORY,
}))

export function selectHistory(state: HistoryState, adId: string): History {
  return state.adId === adId ? state.history : EMPTY_HISTORY
}

/** Changes the timeline without an undo step, and returns whether it changed. */
function amendDraft(ad: Ad, edit: TimelineEdit): boolean {
  const draft = getTimelineDraft(ad)
  const timeline = edit(draft.timeline)
  if (isEqual(timeline, draft.timeline)) {
    return false
  }
  const status = draft.status === 'conflict' ? 'conflict' : 'unsent'
  storeDraft(ad.id, { ...draft, timeline, status, saveErrorCode: null })
  return true
}

export function editDraft(ad: Ad, edit: TimelineEdit, mergeKey?: string): void {
  const previousTimeline = getTimelineDraft(ad).timeline
  if (!amendDraft(ad, edit)) {
    return
  }
  const state = useHistoryStore.getState()
  if (state.adId !== ad.id) {
    // A saved draft only serves the history that is replaced here.
    removeDrafts(listAdIds('saved'))
  }
  const history = selectHistory(state, ad.id)
  useHistoryStore.setState({
    adId: ad.id,
    history: recordEdit(history, previousTimeline, mergeKey),
  })
}

/**
 * Completes or reverts an edit whose result has arrived late, in every timeline
 * that `hasPendingEdit`, so that no undo or redo shows it unfinished.
 */
export function amendPendingEdit(
  ad: Ad,
  hasPendingEdit: (timeline: Timeline) => boolean,
  edit: TimelineEdit
): void {
  amendDraft(ad, (timeline) =>
    hasPendingEdit(timeline) ? edit(timeline) : timeline
  )
  const state = useHistoryStore.getState()
  if (state.adId !== ad.id) {
    return
  }
  const history = amendHistory(state.history, hasPendingEdit, edit)
  // A reverted edit leaves an undo step that would change nothing.
  const { timeline } = getTimelineDraft(ad)
  const past = dropRightWhile(history.past, (step) => isEqual(step, timeline))
  useHistoryStore.setState({ history: { ...history, past } })
}

/** Undoes or redoes one edit, given `undoEdit` or `redoEdit`. */
export function applyHistoryStep(
  ad: Ad,
  undoOrRedo: (step: HistoryStep) => HistoryStep
): void {
  const { history, timeline } = undoOrRedo({
    history: selectHistory(useHistoryStore.getState(), ad.id),
    timeline: getTimelineDraft(ad).timeline,
  })
  amendDraft(ad, () => timeline)
  useHistoryStore.setState({ adId: ad.id, history })
}

export function addDraftMedia(
  ad: Ad,
  { takes = [], clips = [] }: { takes?: Take[]; clips?: Clip[] }
): void {
  const draft = getTimelineDraft(ad)
  storeDraft(ad.id, {
    ...draft,
    takes: [...takes, ...draft.takes],
    clips: [...clips, ...draft.clips],
  })
}
