import { mapValues } from 'es-toolkit'
import type { Config, Segment } from '@/api/generated/model'
import cases from '../../../../../backend/engine/timeline/cases.json'
import {
  buildClip,
  buildContext,
  buildLine,
  buildSegment,
  buildTimedTake,
  buildTimeline,
} from '../../../../dev/testing/timelineBuilders'
import { computeCrop } from './crop'
import { convertFramesToMs, countSegmentFrames } from './frames'
import { findTimelineIssues } from './issues'
import { buildSchedule } from './schedule'
import { scheduleCues } from './subtitles'
import { buildOverlayBlocks, getSubtitlePosition } from './textLayout'

const config = cases.config as Config

describe.each(cases.timelines)('timeline: $name', (testCase) => {
  const { expected } = testCase
  const { segments, voice_lines: lines, is_voiceover_muted } = testCase.timeline
  const timeline = {
    ...buildTimeline(
      segments as Segment[],
      lines.map((line) => buildLine(line.id, line.segment_id))
    ),
    is_voiceover_muted,
  }
  const takes = lines.map(({ id, take }) => ({
    ...buildTimedTake(id, take.duration_ms),
    cues: take.cues,
  }))

  test('frame counts equal the server’s', () => {
    const frameCounts = timeline.segments.map(countSegmentFrames)

    expect(frameCounts).toEqual(expected.segment_frame_counts)
  })

  test('duration equals the server’s', () => {
    const { frameCount } = buildSchedule(timeline, takes)

    expect(convertFramesToMs(frameCount)).toBe(expected.duration_ms)
  })

  test('line times equal the server’s', () => {
    const schedule = buildSchedule(timeline, takes)

    expect(schedule.lines).toMatchObject(
      expected.lines.map((line) => ({
        line: { id: line.id },
        startFrame: line.start_frame,
        endFrame: line.end_frame,
      }))
    )
  })

  test('issues equal the server’s', () => {
    const context = buildContext({
      takes,
      targetLengthSec: testCase.target_length_sec,
      clips: mapValues(testCase.clip_durations_ms, (durationMs) =>
        buildClip({ duration_ms: durationMs })
      ),
    })

    const issues = findTimelineIssues(timeline, context)

    expect(issues.map(({ code }) => code)).toEqual(
      expected.issues.map(({ code }) => code)
    )
  })

  if (testCase.timeline.subtitle_style) {
    test('cues equal the server’s', () => {
      const cues = scheduleCues(buildSchedule(timeline, takes))

      expect(cues).toEqual(
        expected.cues.map((cue) => ({
          startFrame: cue.start_frame,
          endFrame: cue.end_frame,
          words: cue.words,
          wordStartFrames: cue.word_start_frames,
        }))
      )
    })
  }
})

test.each(cases.crops)('crop: $name', (testCase) => {
  const segment = testCase.segment as Segment
  const keyframes = config.motion_keyframes[segment.motion_preset]
  const aspectRatio = testCase.clip_width / testCase.clip_height

  const crop = computeCrop(segment, keyframes, aspectRatio, testCase.progress)

  expect(crop).toEqual(
    mapValues(testCase.expected, (value) => expect.closeTo(value, 5))
  )
})

describe.each(cases.overlays)('overlay: $name', (testCase) => {
  const segment = testCase.segment as Segment

  test('blocks equal the server’s', () => {
    const segments = testCase.is_last_segment
      ? [segment]
      : [segment, buildSegment('last')]

    const blocks = buildOverlayBlocks(segments, segment, config)

    expect(
      blocks.map(({ text, style, scale }) => ({
        text,
        font_size: Number((style.font_size * scale).toFixed(2)),
        background_color: style.background_color,
      }))
    ).toEqual(testCase.expected.blocks)
  })

  test('subtitle position equals the server’s', () => {
    const position = getSubtitlePosition(segment)

    expect(position).toBe(testCase.expected.subtitle_position)
  })
})
