"""Facts about a rendered timeline that the Finish screen shows."""

from dataclasses import dataclass

from engine.timeline.arithmetic import (
    compute_duration_ms,
    convert_frames_to_ms,
    count_segment_frames,
    schedule_lines,
)
from engine.timeline.limits import OUTPUT_HEIGHT, OUTPUT_WIDTH
from engine.timeline.styles import SAFE_AREA, TEXT_BOXES
from engine.timeline.subtitles import schedule_cues
from engine.timeline.text_layout import get_subtitle_position, is_end_card, split_overlay_lines
from engine.timeline.types import Rectangle, Timeline


@dataclass(frozen=True)
class TimelineChecks:
    """`hook_end_ms` is None without an audible hook, and `first_cut_ms` without a cut."""

    duration_ms: int
    width: int
    height: int
    hook_end_ms: int | None
    first_cut_ms: int | None
    has_text_in_first_frame: bool
    has_subtitles: bool
    has_end_card: bool
    is_text_in_safe_area: bool


def compute_checks(timeline: Timeline) -> TimelineChecks:
    """`timeline` must have at least one segment."""
    first_segment = timeline.segments[0]
    first_segment_ms = convert_frames_to_ms(count_segment_frames(first_segment))
    cues = schedule_cues(timeline)
    return TimelineChecks(
        duration_ms=compute_duration_ms(timeline),
        width=OUTPUT_WIDTH,
        height=OUTPUT_HEIGHT,
        hook_end_ms=_find_hook_end_ms(timeline),
        first_cut_ms=first_segment_ms if len(timeline.segments) > 1 else None,
        has_text_in_first_frame=(
            bool(split_overlay_lines(first_segment)) or any(cue.start_frame == 0 for cue in cues)
        ),
        has_subtitles=bool(cues),
        has_end_card=is_end_card(timeline, timeline.segments[-1]),
        is_text_in_safe_area=all(
            is_in_safe_area(TEXT_BOXES[position])
            for segment in timeline.segments
            for position in (segment.overlay_position, get_subtitle_position(segment))
        ),
    )


def is_in_safe_area(rectangle: Rectangle) -> bool:
    return any(
        area.x <= rectangle.x <= area.x + area.width - rectangle.width
        and area.y <= rectangle.y <= area.y + area.height - rectangle.height
        for area in SAFE_AREA
    )


def _find_hook_end_ms(timeline: Timeline) -> int | None:
    if timeline.is_voiceover_muted:
        return None
    for scheduled in schedule_lines(timeline):
        if scheduled.line.role == "hook":
            take = scheduled.line.take
            speech_end_ms = take.words[-1].end_ms if take.words else take.duration_ms
            return convert_frames_to_ms(scheduled.start_frame) + speech_end_ms
    return None
