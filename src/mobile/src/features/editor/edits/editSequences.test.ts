import fc from 'fast-check'
import {
  buildClip,
  buildContext,
  buildLine,
  buildSegment,
  buildTimedTake,
  buildTimeline,
} from '../../../../dev/testing/timelineBuilders'
import { findTimelineIssues } from '../timeline/issues'
import type { Timeline } from '../timeline/types'
import { fitLength, fitSegmentsToLine } from './fitEdits'
import {
  EMPTY_HISTORY,
  type HistoryStep,
  recordEdit,
  undoEdit,
  redoEdit,
} from './history'
import { removeLine, writeLine } from './lineEdits'
import {
  replaceClip,
  setSegmentSettings,
  setSegmentSpeed,
  trimSegment,
} from './segmentEdits'
import {
  addSegment,
  deleteSegment,
  moveSegment,
  splitSegment,
} from './sequenceEdits'

const RUN_OPTIONS = { seed: 5, numRuns: 300 }

const LONG_CLIP = buildClip()
const SHORT_CLIP = buildClip({ id: 'short', duration_ms: 1000 })
const CONTEXT = buildContext({
  clips: { clip: LONG_CLIP, short: SHORT_CLIP },
  takes: [buildTimedTake('first', 1700), buildTimedTake('second', 2900)],
})
const INITIAL_TIMELINE = buildTimeline(
  [
    buildSegment('a', { in_ms: 7000, out_ms: 9500 }),
    buildSegment('b', { clip_id: 'short', out_ms: 1000 }),
    buildSegment('c', { clip_id: 'deleted', out_ms: 700 }),
  ],
  [buildLine('first', 'a'), buildLine('second', 'b')]
)

const parametersArbitrary = fc.record({
  segmentNumber: fc.nat(20),
  toIndex: fc.nat(8),
  edge: fc.constantFrom('start', 'end'),
  sourceMs: fc.integer({ min: -4000, max: 24_000 }).map((halfMs) => halfMs / 2),
  frameOffset: fc.nat(90),
  speed: fc.integer({ min: 10, max: 40 }).map((stepCount) => stepCount / 20),
  clip: fc.constantFrom(LONG_CLIP, SHORT_CLIP),
  lineId: fc.constantFrom('first', 'second', 'third'),
})

type EditParameters =
  typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function listEdits(
  timeline: Timeline,
  parameters: EditParameters,
  newId: string
) {
  const { toIndex, edge, sourceMs, frameOffset, speed, clip, lineId } =
    parameters
  const index = parameters.segmentNumber % timeline.segments.length
  const { id } = timeline.segments[index]
  return [
    () => trimSegment(timeline, CONTEXT, id, edge, sourceMs),
    () => setSegmentSpeed(timeline, CONTEXT, timeline.segments[index], speed),
    () => splitSegment(timeline, CONTEXT, id, frameOffset, newId),
    () => deleteSegment(timeline, id),
    () => moveSegment(timeline, index, toIndex),
    () => addSegment(timeline, toIndex, clip, newId),
    () => replaceClip(timeline, id, clip),
    () =>
      setSegmentSettings(timeline, id, {
        is_talking: true,
        keep_original_sound: true,
      }),
    () => writeLine(timeline, { id: lineId, segment_id: id, text: 'second' }),
    () => removeLine(timeline, lineId),
    () => fitSegmentsToLine(timeline, CONTEXT, lineId),
    () => fitLength(timeline, CONTEXT, id),
  ]
}

/** The timeline and its history after up to 30 arbitrary edits. */
const editedStepArbitrary = fc
  .array(fc.tuple(fc.nat(), parametersArbitrary), {
    maxLength: 30,
    size: 'max',
  })
  .map((choices) => {
    let step: HistoryStep = {
      history: EMPTY_HISTORY,
      timeline: INITIAL_TIMELINE,
    }
    for (const [index, [editNumber, parameters]] of choices.entries()) {
      const edits = listEdits(step.timeline, parameters, `new-${index}`)
      step = {
        history: recordEdit(step.history, step.timeline),
        timeline: edits[editNumber % edits.length](),
      }
    }
    return step
  })

function assertAfterAnyEdits(assertStep: (step: HistoryStep) => void): void {
  fc.assert(fc.property(editedStepArbitrary, assertStep), RUN_OPTIONS)
}

function undoAll(step: HistoryStep): HistoryStep {
  return step.history.past.reduce((current) => undoEdit(current), step)
}

test('every segment stays inside its clip and lasts at least 0.5 s', () => {
  assertAfterAnyEdits(({ timeline }) => {
    const codes = findTimelineIssues(timeline, CONTEXT).map(({ code }) => code)

    expect(codes).not.toContain('segment_outside_clip')
    expect(codes).not.toContain('segment_too_short')
  })
})

test('every range is in whole, non-negative milliseconds', () => {
  assertAfterAnyEdits(({ timeline }) => {
    const timesMs = timeline.segments.flatMap((item) => [
      item.in_ms,
      item.out_ms,
    ])

    expect(timesMs.filter((ms) => ms < 0 || !Number.isInteger(ms))).toEqual([])
  })
})

test('every line belongs to an existing segment', () => {
  assertAfterAnyEdits(({ timeline }) => {
    const lineSegmentIds = timeline.voice_lines.map((line) => line.segment_id)

    expect(timeline.segments.map(({ id }) => id)).toEqual(
      expect.arrayContaining(lineSegmentIds)
    )
  })
})

test('undoing every edit restores the initial timeline', () => {
  const initialJson = JSON.stringify(INITIAL_TIMELINE)

  assertAfterAnyEdits((step) => {
    expect(JSON.stringify(undoAll(step).timeline)).toBe(initialJson)
  })
})

test('redoing every undone edit restores the edited timeline', () => {
  assertAfterAnyEdits((step) => {
    const undoneStep = undoAll(step)

    const { timeline } = undoneStep.history.future.reduce(
      (current) => redoEdit(current),
      undoneStep
    )

    expect(timeline).toEqual(step.timeline)
  })
})
