"""The rules that a timeline must meet before it is rendered.

The app mirrors these functions; both sides are tested against cases.json.
"""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Literal

from engine.timeline.arithmetic import compute_duration_ms, count_timeline_frames, schedule_lines
from engine.timeline.limits import LENGTH_TOLERANCE_PERCENT, MIN_SEGMENT_DURATION_MS
from engine.timeline.types import Segment, Timeline

IssueCode = Literal[
    "clip_missing",
    "segment_outside_clip",
    "segment_too_short",
    "ad_too_short",
    "ad_too_long",
    "speech_cut_off",
]


@dataclass(frozen=True)
class TimelineIssue:
    code: IssueCode
    segment_id: str | None = None
    voice_line_id: str | None = None


def find_timeline_issues(
    timeline: Timeline, target_length_sec: int, clip_durations_ms: Mapping[str, int]
) -> list[TimelineIssue]:
    """Return every broken rule. A clip that is absent from `clip_durations_ms` is missing."""
    issues = [
        TimelineIssue(code, segment_id=segment.id)
        for segment in timeline.segments
        for code in _find_segment_issue_codes(segment, clip_durations_ms.get(segment.clip_id))
    ]

    excess_ms = compute_duration_ms(timeline) - target_length_sec * 1000
    if abs(excess_ms) > target_length_sec * 1000 * LENGTH_TOLERANCE_PERCENT / 100:
        issues.append(TimelineIssue("ad_too_long" if excess_ms > 0 else "ad_too_short"))

    if not timeline.is_voiceover_muted:
        frame_count = count_timeline_frames(timeline)
        issues += [
            TimelineIssue("speech_cut_off", voice_line_id=scheduled.line.id)
            for scheduled in schedule_lines(timeline)
            if scheduled.end_frame > frame_count
        ]
    return issues


def _find_segment_issue_codes(
    segment: Segment, clip_duration_ms: int | None
) -> Iterator[IssueCode]:
    if clip_duration_ms is None:
        yield "clip_missing"
    elif segment.in_ms < 0 or segment.out_ms > clip_duration_ms:
        yield "segment_outside_clip"
    if segment.out_ms - segment.in_ms < round(MIN_SEGMENT_DURATION_MS * segment.speed):
        yield "segment_too_short"
